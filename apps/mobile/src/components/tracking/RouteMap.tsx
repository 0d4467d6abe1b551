import Constants from 'expo-constants';
import { lazy, Suspense, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useConnection } from '../../store/connection.store';
import { RouteSketch } from '../trips/RouteSketch';
import { Fact, Skeleton } from '../ui';
import type { MapProps } from './map-props';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- loads on demand, and Jest cannot run import()
const TileMap = lazy(async () => require('./TileMap') as typeof import('./TileMap'));

const TILE_WAIT_MS = 12_000;

/** Google's map crashes an Android build that has no key. */
function hasMap(): boolean {
  return Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
}

/** The platform's map, or the sketch when there is none or its tiles do not come. */
export function RouteMap(props: MapProps): ReactElement {
  const { t } = useTranslation();
  const online = useConnection((connection) => connection.online);
  const [tiles, setTiles] = useState<'none' | 'awaited' | 'drawn' | 'slow'>(
    hasMap() && online ? 'awaited' : 'none',
  );
  useEffect(() => {
    if (tiles !== 'awaited') return;
    const timer = setTimeout(() => setTiles('slow'), TILE_WAIT_MS);
    return () => clearTimeout(timer);
  }, [tiles]);

  if (tiles === 'awaited' || tiles === 'drawn') {
    return (
      <Suspense fallback={<Skeleton cards={1} />}>
        <TileMap {...props} onDrawn={() => setTiles('drawn')} />
      </Suspense>
    );
  }
  return (
    <>
      <RouteSketch stops={[]} {...props} />
      {tiles === 'slow' && <Fact icon="offline" text={t('customer.tracking.slow')} />}
    </>
  );
}
