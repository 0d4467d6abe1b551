import type { ReactElement } from 'react';
import { RouteSketch } from '../trips/RouteSketch';
import type { MapProps } from './map-props';

export function RouteMap(props: MapProps): ReactElement {
  return <RouteSketch stops={[]} {...props} />;
}
