import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isReady } from '../../components/fleet/vehicle-state';
import { FormNotReady } from '../../components/trips/FormNotReady';
import { tripStateAt } from '../../components/trips/trip-state';
import { TripForm } from '../../components/trips/TripForm';
import { EmptyState, Screen } from '../../components/ui';
import { useServerNow } from '../../hooks/useServerNow';
import { useTrip } from '../../hooks/useTrip';
import { useVehicles } from '../../hooks/useVehicles';
import type { ScreenProps } from '../../navigation/routes';

export function TripFormScreen({ navigation, route }: ScreenProps<'TripForm'>): ReactElement {
  const { tripId, reuse, vehicleId } = route.params ?? {};
  const { t } = useTranslation();
  const vehicles = useVehicles();
  const trip = useTrip(tripId ?? null);
  const now = useServerNow();
  const isEdit = !!tripId && !reuse;
  const title = t(isEdit ? 'owner.trip.edit' : 'owner.trips.publish');

  if (!vehicles.data || (tripId && !trip.data) || !(isEdit || vehicles.data.some(isReady))) {
    return <FormNotReady title={title} vehicles={vehicles} source={tripId ? trip : undefined} />;
  }
  if (isEdit && trip.data && !tripStateAt(trip.data, now).changeable) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="lock"
          title={t('owner.trip.notEditable')}
          action={{
            label: t('owner.trip.open'),
            onPress: () => navigation.popTo('TripDetail', { tripId }),
          }}
        />
      </Screen>
    );
  }
  return (
    <TripForm
      title={title}
      vehicles={vehicles.data}
      source={{ trip: trip.data, reuse, vehicleId }}
      onDone={(id) =>
        isEdit ? navigation.goBack() : navigation.replace('TripDetail', { tripId: id })
      }
    />
  );
}
