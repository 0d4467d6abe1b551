import { useQueue } from '../store/queue.store';
import { useSession } from '../store/session.store';
import { useSettings } from '../store/settings.store';
import type { WriteQueue } from './queue/write-queue';

function showAccountLanguage(): void {
  const user = useSession.getState().session?.user;
  if (!user) return;
  const unsent = useQueue
    .getState()
    .actions.flatMap(({ type, input }) => (type === 'updateMe' && input.language) || []);
  const language = unsent.at(-1) ?? user.language;
  const { language: shown, languageJustChosen } = useSettings.getState();
  if (languageJustChosen) {
    // A choice made while signed out stands until the account, or its queue, has it.
    if (language === shown) useSettings.setState({ languageJustChosen: false });
  } else if (language !== shown) useSettings.setState({ language });
}

/** While someone is signed in, the phone's language is the account's, unsent changes included. */
export function followAccountLanguage(queue: WriteQueue): () => void {
  showAccountLanguage();
  const { language, languageJustChosen } = useSettings.getState();
  if (languageJustChosen) void queue.submit({ type: 'updateMe', input: { language } });
  const stops = [useQueue, useSession].map((store) => store.subscribe(showAccountLanguage));
  return () => stops.forEach((stop) => stop());
}
