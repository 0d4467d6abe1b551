import type { LatLng } from '@rural-cargo/shared/geo';
import type { Place } from '@rural-cargo/shared/wire';
import { colors } from '../../theme';
import type { IconName } from '../ui';

export interface MarkLook {
  radius: number;
  color: string;
  icon?: IconName;
}

const LOOKS = {
  vehicle: { radius: 15, color: colors.info, icon: 'truck' },
  pickup: { radius: 12, color: colors.accent, icon: 'package-up' },
  drop: { radius: 12, color: colors.success, icon: 'flag' },
  origin: { radius: 7, color: colors.accent },
  destination: { radius: 12, color: colors.success, icon: 'flag' },
  via: { radius: 5, color: colors.text },
} as const satisfies Record<string, MarkLook>;

interface SketchMark extends MarkLook {
  point: LatLng;
  place?: Place;
  minor?: boolean;
}

export interface Landmarks {
  /** Origin, via-places and destination. */
  stops: readonly Place[];
  pickup?: Place;
  drop?: Place;
  vehicle?: LatLng | null;
}

/** The most important first, since those get the first choice of room for a label. */
export function sketchMarks({ stops, pickup, drop, vehicle }: Landmarks): SketchMark[] {
  const named = (place: Place | undefined, look: MarkLook, minor = false): SketchMark[] =>
    place ? [{ ...look, point: place, place, minor }] : [];
  return [
    ...(vehicle ? [{ ...LOOKS.vehicle, point: vehicle }] : []),
    ...named(pickup, LOOKS.pickup),
    ...named(drop, LOOKS.drop),
    ...named(stops[0], LOOKS.origin),
    ...named(stops.slice(1).at(-1), LOOKS.destination),
    ...stops.slice(1, -1).flatMap((stop) => named(stop, LOOKS.via, true)),
  ];
}
