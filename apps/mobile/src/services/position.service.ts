import { useConnection } from '../store/connection.store';
import { useSession } from '../store/session.store';
import { send } from './client';
import { driverService } from './driver.service';
import { emitPosition } from './socket.service';

interface Fix {
  lat: number;
  lng: number;
  /** By the phone's clock. */
  takenAt: number;
}

let unsent: { fix: Fix; token: string } | null = null;

export async function sendUnsentPosition(): Promise<void> {
  const sending = unsent;
  if (!sending || sending.token !== useSession.getState().session?.token) return;
  const { lat, lng, takenAt } = sending.fix;
  const report = { lat, lng, ageMs: Math.max(0, Math.round(Date.now() - takenAt)) };
  if (!emitPosition(report)) {
    if (!useConnection.getState().online) return;
    const reply = await send(driverService.reportPosition(report), { token: sending.token });
    if (reply.kind === 'unreachable') return;
  }
  if (unsent === sending) unsent = null;
}

/** Positions are never queued: a newer one replaces any that is still unsent. */
export function reportPosition(fix: Fix): void {
  const token = useSession.getState().session?.token;
  unsent = token ? { fix, token } : null;
  void sendUnsentPosition();
}
