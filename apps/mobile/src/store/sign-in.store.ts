import { SIGN_IN } from '@rural-cargo/shared';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { persistedAs } from './persisted';

/** Why a sign-in ended, when the person did not end it. */
export type Ending =
  { reason: 'expired'; userId: string; phone: string; unsent: number } | { reason: 'erased' };

interface SignIn {
  phone: string;
  /** By the phone's clock. Null on the number's step. */
  codeSentAt: number | null;
  ending: Ending | null;
}

const BLANK: SignIn = { phone: '', codeSentAt: null, ending: null };

/** It is stored, because a small phone closes the app while its owner reads the SMS. */
export const useSignIn = create(persist(() => BLANK, persistedAs('sign-in')));

export async function restoreSignIn(): Promise<void> {
  await useSignIn.persist.rehydrate();
  const { codeSentAt } = useSignIn.getState();
  if (codeSentAt !== null && Date.now() - codeSentAt > SIGN_IN.codeLifeMs) backToNumber();
}

export function backToNumber(): void {
  useSignIn.setState({ codeSentAt: null });
}

export function startSignInAfresh(ending: Ending | null = null): void {
  useSignIn.setState({
    ...BLANK,
    ending,
    ...(ending?.reason === 'expired' && { phone: ending.phone }),
  });
}
