import { decodePolyline, pathLengthKm } from '@rural-cargo/shared/geo';
import type { Place } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Fact, Row, Stack } from '../ui';
import { roughTravelMs } from './route-plan';
import { RouteSketch } from './RouteSketch';

interface Props {
  stops: readonly Place[];
  polyline?: string;
}

export function RoutePreview({ stops, polyline }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const line = polyline ? decodePolyline(polyline) : stops;
  const km = pathLengthKm(line);
  return (
    <Stack gap="sm">
      <RouteSketch stops={stops} line={line} />
      <Row wrap justify="between">
        <Fact
          icon="distance"
          color="neutral"
          text={t('owner.route.length', { km: format.km(km) })}
        />
        <Fact icon="timer" color="neutral" text={format.duration(roughTravelMs(km))} />
      </Row>
    </Stack>
  );
}
