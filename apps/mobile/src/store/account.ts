import type { Language } from '@rural-cargo/shared';
import { announce } from '../offline/announcements';
import { FLEET } from '../offline/cache/topics';
import { openedUserData, userDataFor } from '../offline/user-data';
import { wipeUserStorage } from '../offline/user-storage';
import { accountService } from '../services/account.service';
import { request, send } from '../services/client';
import { setSession, useSession } from './session.store';
import { useSettings } from './settings.store';
import { startSignInAfresh, useSignIn } from './sign-in.store';

/** Throws an ApiError. */
export async function requestCode(phone: string): Promise<void> {
  await request(accountService.requestCode({ phone, language: useSettings.getState().language }));
  useSignIn.setState({ phone, codeSentAt: Date.now() });
}

/** Throws an ApiError. */
export async function signIn(phone: string, code: string): Promise<void> {
  const session = await request(accountService.verify({ phone, code }));
  const { user } = session;
  const settings = useSettings.getState();
  const role = user.roles.find((held) => held === settings.role) ?? user.roles[0] ?? null;
  useSettings.setState({ languageJustChosen: settings.languageJustChosen || !user.name, role });
  await setSession(session);
  startSignInAfresh();
}

/** Works offline. Unsent actions stay, and are sent when the same person returns. */
export async function signOut(): Promise<void> {
  const { session } = useSession.getState();
  if (!session) return;
  await setSession(null);
  await userDataFor(null);
  await wipeUserStorage();
  void send(accountService.signOut(), { token: session.token });
}

export async function changeLanguage(language: Language): Promise<void> {
  const userData = openedUserData();
  if (!userData) return void useSettings.setState({ language, languageJustChosen: true });
  useSettings.setState({ languageJustChosen: false });
  const outcome = await userData.queue.submit({ type: 'updateMe', input: { language } });
  if (outcome.status === 'not_saved') announce({ failure: outcome.error });
}

/** Throws an ApiError. It is never queued: it would end requests and offers at an unknown time. */
export async function requestDeletion(): Promise<void> {
  const cache = openedUserData()?.cache;
  const user = await request(accountService.requestDeletion());
  cache?.userChanged(user);
  cache?.refresh(...FLEET);
}
