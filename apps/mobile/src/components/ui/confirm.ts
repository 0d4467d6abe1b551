import { create } from 'zustand';
import type { IconName } from './icon-set';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  /** "Go back" unless given. */
  cancelLabel?: string;
  danger?: boolean;
  /** A yes is probably a slip, so going back is the main button. */
  doubtful?: boolean;
  icon?: IconName;
}

interface Confirmations {
  asked: (Question & { answer: (yes: boolean) => void }) | null;
  /** The app's host, then one for each open sheet. iOS shows a dialog only from the topmost. */
  hosts: string[];
}

export const useConfirmations = create<Confirmations>(() => ({ asked: null, hosts: [] }));

export function confirm(question: Question): Promise<boolean> {
  useConfirmations.getState().asked?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useConfirmations.setState({ asked: null });
      resolve(yes);
    };
    useConfirmations.setState({ asked: { ...question, answer } });
  });
}
