import type { Trip } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaceLabel } from '../../hooks/usePlaceLabel';
import { useTrips } from '../../hooks/useTrips';
import { Field } from '../form';
import { Card, ListRow } from '../ui';
import { distinctRoutes } from './route-plan';
import { useRouteName } from './useRouteName';

const MOST_ROUTES = 3;

export function RecentRoutes({ onPick }: { onPick: (trip: Trip) => void }): ReactElement | null {
  const { t } = useTranslation();
  const nameOf = usePlaceLabel();
  const routeName = useRouteName();
  const upcoming = useTrips({ as: 'owner', when: 'upcoming' }).data ?? [];
  const past = useTrips({ as: 'owner', when: 'past' }).data ?? [];
  const trips = distinctRoutes([...upcoming, ...past]).slice(0, MOST_ROUTES);
  if (trips.length === 0) return null;
  return (
    <Field label={t('owner.route.recent')}>
      <Card inset gap="xs">
        {trips.map((trip) => (
          <ListRow
            key={trip.id}
            icon="history"
            title={routeName(trip.origin, trip.destination)}
            subtitle={
              trip.via.length > 0
                ? t('owner.route.viaPlaces', { places: trip.via.map(nameOf).join(', ') })
                : undefined
            }
            onPress={() => onPick(trip)}
          />
        ))}
      </Card>
    </Field>
  );
}
