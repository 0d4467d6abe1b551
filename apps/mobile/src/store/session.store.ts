import type { Session, User } from '@rural-cargo/shared/wire';
import { create } from 'zustand';
import { useQueue } from './queue.store';
import { readSecret, writeSecret } from './secret';
import { restoreSignIn, startSignInAfresh } from './sign-in.store';

export const useSession = create<{ session: Session | null }>(() => ({ session: null }));

export async function setSession(session: Session | null): Promise<void> {
  useSession.setState({ session });
  // A phone that cannot store the session still works until the app closes.
  await writeSecret(session && JSON.stringify(session)).catch(() => undefined);
}

/** Or the sign-in that was under way. */
export async function restoreSession(): Promise<void> {
  await restoreSignIn();
  try {
    const stored = await readSecret();
    useSession.setState({ session: stored ? (JSON.parse(stored) as Session) : null });
  } catch {
    // Android cannot decrypt a value that was restored from another phone's backup.
    await setSession(null);
  }
}

/** For a token that the server has refused. Does nothing if another sign-in has replaced it. */
export async function endSession(token: string): Promise<void> {
  const { session } = useSession.getState();
  if (session?.token !== token) return;
  const { id: userId, phone } = session.user;
  startSignInAfresh({
    reason: 'expired',
    userId,
    phone,
    unsent: useQueue.getState().actions.length,
  });
  await setSession(null);
}

export async function rememberUser(user: User): Promise<void> {
  const { session } = useSession.getState();
  if (session?.user.id === user.id && session.user !== user) await setSession({ ...session, user });
}
