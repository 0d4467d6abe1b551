import type { Place, Trip } from '@rural-cargo/shared/wire';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../form';
import { PlaceField } from '../places/PlaceField';
import { Section } from '../ui';
import type { OfferingValues } from './offering-form';
import { RecentRoutes } from './RecentRoutes';
import { reversed, stopsOf } from './route-plan';
import { RoutePreview } from './RoutePreview';
import { ViaPlaces } from './ViaPlaces';

export function RouteFields(): ReactElement {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<OfferingValues>();
  const origin = useFormField<Place | null>('origin');
  const destination = useFormField<Place | null>('destination');
  const stops = stopsOf(values);

  const reuse = (trip: Trip): void =>
    void setValues({
      ...values,
      origin: trip.origin,
      via: trip.via,
      destination: trip.destination,
      ratePerKg: values.ratePerKg || String(trip.ratePerKg),
    });
  const reverse = {
    icon: 'swap',
    label: t('owner.route.reverse'),
    onPress: () => void setValues({ ...values, ...reversed(values) }),
  } as const;

  return (
    <Section title={t('owner.route.title')} action={stops.length > 0 ? reverse : undefined}>
      <PlaceField
        label={t('owner.route.from')}
        purpose="pickup"
        value={origin.value}
        error={origin.error}
        onChange={origin.setValue}
      />
      <PlaceField
        label={t('owner.route.to')}
        purpose="destination"
        near={origin.value}
        value={destination.value}
        error={destination.error}
        onChange={destination.setValue}
      />
      {!origin.value && !destination.value && <RecentRoutes onPick={reuse} />}
      {stops.length > 0 && (
        <>
          <RoutePreview stops={stops} />
          {/* New ends start afresh, so that no town of the old route is suggested. */}
          <ViaPlaces key={JSON.stringify([origin.value, destination.value])} stops={stops} />
        </>
      )}
    </Section>
  );
}
