import type { VehicleType } from '@rural-cargo/shared';
import type { RequestPreview } from '@rural-cargo/shared/wire';
import type { Formats } from '../../i18n/format';

export type Reach = RequestPreview['types'][number];

export function reachOf(preview: RequestPreview, type: VehicleType): Reach {
  const none = { type, recipients: 0, bigEnough: 0, able: 0, presetRange: null };
  return preview.types.find((each) => each.type === type) ?? none;
}

/** Why no vehicle of a type can come, or null if one can. */
export function obstacleOf(reach: Reach): 'nobody' | 'tooSmall' | 'notFree' | null {
  if (reach.able > 0) return null;
  if (reach.recipients === 0) return 'nobody';
  return reach.bigEnough === 0 ? 'tooSmall' : 'notFree';
}

/** "₹1,200 – ₹1,500". */
export function presetPrices({ presetRange }: Reach, format: Formats): string | null {
  if (!presetRange) return null;
  const prices = new Set([presetRange.low, presetRange.high].map(Math.round));
  return [...prices].map(format.rupees).join(' – ');
}
