import { MINUTE_MS } from '@rural-cargo/shared';
import type { LatLng } from '@rural-cargo/shared/geo';
import { create } from 'zustand';
import { askLocationPermission } from '../services/location.service';

const FRESH_MS = 5 * MINUTE_MS;

interface PositionState {
  /** The answer that was given since the app opened. An earlier yes shows only by the fixes it brings. */
  permission: 'unasked' | 'granted' | 'denied';
  fix: (LatLng & { takenAt: number }) | null;
}

export const usePosition = create<PositionState>(() => ({ permission: 'unasked', fix: null }));

export async function askToSharePosition(): Promise<void> {
  usePosition.setState({ permission: (await askLocationPermission()) ? 'granted' : 'denied' });
}

/** Where the vehicle is, unless the last fix is too old to say. */
export function freshPoint(): LatLng | null {
  const { fix } = usePosition.getState();
  return fix && Date.now() - fix.takenAt < FRESH_MS ? { lat: fix.lat, lng: fix.lng } : null;
}
