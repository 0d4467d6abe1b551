import type { ReactElement } from 'react';
import type { LatLng } from '@rural-cargo/shared/geo';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, type Region } from 'react-native-maps';
import { usePlaceLabel } from '../../hooks/usePlaceLabel';
import { colors, radius } from '../../theme';
import type { MapProps } from './map-props';

const MARGIN = 1.4;
const LEAST_SPAN_DEGREES = 0.05;

const coordinateOf = ({ lat, lng }: LatLng): { latitude: number; longitude: number } => ({
  latitude: lat,
  longitude: lng,
});

function middleAndSpan(values: number[]): [number, number] {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return [(least + most) / 2, Math.max(LEAST_SPAN_DEGREES, (most - least) * MARGIN)];
}

function regionAround(points: LatLng[]): Region {
  const [latitude, latitudeDelta] = middleAndSpan(points.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = middleAndSpan(points.map(({ lng }) => lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

export default function TileMap({
  line,
  pickup,
  drop,
  vehicle,
  onDrawn,
}: MapProps & { onDrawn: () => void }): ReactElement {
  const { t } = useTranslation();
  const label = usePlaceLabel();
  return (
    <View style={styles.frame}>
      <MapView
        testID="tile-map"
        style={styles.map}
        initialRegion={regionAround(vehicle ? [pickup, drop, vehicle] : [pickup, drop])}
        userInterfaceStyle="dark"
        toolbarEnabled={false}
        onMapLoaded={onDrawn}
        // Apple's map does not report on its tiles.
        onMapReady={Platform.OS === 'ios' ? onDrawn : undefined}
      >
        <Polyline
          coordinates={line.map(coordinateOf)}
          strokeColor={colors.accent}
          strokeWidth={3}
        />
        <Marker coordinate={coordinateOf(pickup)} title={label(pickup)} pinColor={colors.accent} />
        <Marker coordinate={coordinateOf(drop)} title={label(drop)} pinColor={colors.success} />
        {vehicle && (
          <Marker
            coordinate={coordinateOf(vehicle)}
            title={t('customer.tracking.vehicle')}
            pinColor={colors.info}
          />
        )}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 260, borderRadius: radius.tile, overflow: 'hidden' },
  map: { flex: 1 },
});
