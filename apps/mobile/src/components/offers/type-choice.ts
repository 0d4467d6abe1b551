import { VEHICLE_TYPES, type VehicleType } from '@rural-cargo/shared';
import type { RequestPreview } from '@rural-cargo/shared/wire';
import { reachOf } from '../request/reach';

export interface TypeChoice {
  /** The request's own types that can come. The server always asks them. */
  own: VehicleType[];
  /** The other types that can come. */
  others: VehicleType[];
  /** Those of the others that will be asked. */
  added: VehicleType[];
}

/**
 * With no preview, any type may come. Until she picks, other types are added only when her own
 * cannot come, so that the button always asks somebody.
 */
export function typeChoice(
  asked: VehicleType[],
  preview: RequestPreview | undefined,
  picked: VehicleType[] | null,
): TypeChoice {
  const able = VEHICLE_TYPES.filter((type) => !preview || reachOf(preview, type).able > 0);
  const own = able.filter((type) => asked.includes(type));
  const others = able.filter((type) => !asked.includes(type));
  const added = others.filter((type) => picked?.includes(type) ?? own.length === 0);
  return { own, others, added };
}
