import type { Notification } from '@rural-cargo/shared/wire';
import { createStore } from 'zustand';
import type { Failure } from '../services/api-error';
import type { Refusal } from './queue/types';

type Announcement =
  | { refusal: Refusal }
  | { notification: Notification }
  | { failure: Failure }
  | { calledOff: true }
  /** The person has acted, so the toast that is showing may no longer be true. */
  | { actionBegun: true };

/** The latest thing that deserves a toast. Subscribers draw it. */
export const announcements = createStore<{ latest: Announcement | null }>(() => ({ latest: null }));

export function announce(latest: Announcement): void {
  announcements.setState({ latest });
}
