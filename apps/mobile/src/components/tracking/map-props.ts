import type { LatLng } from '@rural-cargo/shared/geo';
import type { Place } from '@rural-cargo/shared/wire';

export interface MapProps {
  line: LatLng[];
  pickup: Place;
  drop: Place;
  vehicle: LatLng | null;
}
