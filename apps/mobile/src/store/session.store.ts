import type { Session, User } from '@rural-cargo/shared/wire';
import { create } from 'zustand';
import { readSecret, writeSecret } from './secret';

export const useSession = create<{ session: Session | null }>(() => ({ session: null }));

export async function setSession(session: Session | null): Promise<void> {
  useSession.setState({ session });
  // A phone that cannot store the session still works until the app closes.
  await writeSecret(session && JSON.stringify(session)).catch(() => undefined);
}

export async function restoreSession(): Promise<void> {
  try {
    const stored = await readSecret();
    useSession.setState({ session: stored ? (JSON.parse(stored) as Session) : null });
  } catch {
    // Android cannot decrypt a value that was restored from another phone's backup.
    await setSession(null);
  }
}

/** Does nothing if another sign-in has replaced that token. */
export async function endSession(token: string): Promise<void> {
  if (useSession.getState().session?.token === token) await setSession(null);
}

export async function rememberUser(user: User): Promise<void> {
  const { session } = useSession.getState();
  if (session?.user.id === user.id && session.user !== user) await setSession({ ...session, user });
}
