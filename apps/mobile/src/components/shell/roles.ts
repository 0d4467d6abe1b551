import type { Role } from '@rural-cargo/shared';
import type { IconName } from '../ui';

export const ROLE_ICONS: Record<Role, IconName> = {
  customer: 'sprout',
  owner: 'truck',
  driver: 'driver',
};
