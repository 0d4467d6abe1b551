import type { Language } from '@rural-cargo/shared';
import { openedUserData, userDataFor } from '../offline/user-data';
import { wipeUserStorage } from '../offline/user-storage';
import { accountService } from '../services/account.service';
import { request, send } from '../services/client';
import { endSession, setSession, useSession } from './session.store';
import { useSettings } from './settings.store';

/** Throws an ApiError. */
export async function requestCode(phone: string): Promise<void> {
  await request(accountService.requestCode({ phone, language: useSettings.getState().language }));
}

/** Throws an ApiError. */
export async function signIn(phone: string, code: string): Promise<void> {
  const session = await request(accountService.verify({ phone, code }));
  const { user } = session;
  const settings = useSettings.getState();
  const language = settings.languageJustChosen || !user.name ? settings.language : user.language;
  const role = user.roles.find((held) => held === settings.role) ?? user.roles[0] ?? null;
  useSettings.setState({ language, languageJustChosen: false, role });

  await setSession(session);
  if (language !== user.language) {
    void (await userDataFor(session))?.queue.submit({ type: 'updateMe', input: { language } });
  }
}

/** Works offline. Unsent actions stay, and are sent when the same person returns. */
export async function signOut(): Promise<void> {
  const { session } = useSession.getState();
  if (!session) return;
  await endSession(session.token);
  await userDataFor(null);
  await wipeUserStorage();
  void send(accountService.signOut(), { token: session.token });
}

export function changeLanguage(language: Language): void {
  const userData = openedUserData();
  useSettings.setState({ language, languageJustChosen: !userData });
  void userData?.queue.submit({ type: 'updateMe', input: { language } });
}
