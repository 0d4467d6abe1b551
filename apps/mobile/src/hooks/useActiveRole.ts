import type { Role } from '@rural-cargo/shared';
import { useSettings } from '../store/settings.store';
import { useUser } from './useUser';

/** The role on screen. Null until the first sign-in is finished. */
export function useActiveRole(): Role | null {
  const { name, roles } = useUser();
  const chosen = useSettings((state) => state.role);
  if (!name) return null;
  return roles.find((role) => role === chosen) ?? roles[0] ?? null;
}
