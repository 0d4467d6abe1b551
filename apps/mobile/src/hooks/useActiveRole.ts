import type { Role } from '@rural-cargo/shared';
import { useSession } from '../store/session.store';
import { useSettings } from '../store/settings.store';

/** The role on screen. Null when signed out, or until the first sign-in is finished. */
export function useActiveRole(): Role | null {
  const user = useSession((state) => state.session?.user);
  const role = useSettings((state) => state.role);
  if (!user?.name) return null;
  return role ?? user.roles[0] ?? null;
}
