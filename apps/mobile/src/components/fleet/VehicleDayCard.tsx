import { useNavigation } from '@react-navigation/native';
import { formatRegNo } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenJob } from '../../hooks/useOpenJob';
import type { VehicleDayView } from '../../hooks/useOwnerDay';
import { useFormat } from '../../i18n/useFormat';
import { BookingPill } from '../booking/BookingPill';
import { AllowanceMeter } from '../driver/AllowanceMeter';
import { useBookedText } from '../trips/TripLoad';
import { TripPill } from '../trips/TripPill';
import { useRouteName } from '../trips/useRouteName';
import { Card, Divider, Fact, Icon, Row, Text, Touchable } from '../ui';
import { useDriverName } from './useDriverName';
import { VehicleHeading } from './VehicleHeading';
import { VehiclePill } from './VehiclePill';

export function VehicleDayCard({ day }: { day: VehicleDayView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { vehicle, allowance } = day;
  const driver = useDriverName(vehicle);
  return (
    <Card pending={vehicle.unsent} testID="vehicle-day">
      <Touchable
        namedByContent
        label={[formatRegNo(vehicle.regNo), driver].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
      >
        <VehicleHeading
          vehicle={vehicle}
          detail={driver ?? undefined}
          right={<Icon name="chevron-right" color="secondary" />}
        />
      </Touchable>
      <VehiclePill vehicle={vehicle} />
      <DayWork day={day} />
      {vehicle.active && driver && day.trips.length + day.jobs.length === 0 && (
        <Fact icon="calendar" text={t('owner.home.nothingToday')} />
      )}
      {allowance && (
        <>
          <Divider />
          <AllowanceMeter allowance={allowance} />
        </>
      )}
    </Card>
  );
}

function DayWork({ day }: { day: VehicleDayView }): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openJob = useOpenJob();
  const format = useFormat();
  const routeName = useRouteName();
  const bookedText = useBookedText();
  const trips = day.trips.map((trip) => ({
    id: trip.id,
    at: trip.departAt,
    route: routeName(trip.origin, trip.destination),
    load: bookedText(trip),
    pill: <TripPill trip={trip} />,
    open: () => navigation.navigate('TripDetail', { tripId: trip.id }),
  }));
  const jobs = day.jobs.map((job) => ({
    id: job.id,
    at: job.pickupAt,
    route: routeName(job.pickup, job.drop),
    load: `${t('common.hireType.fixed')} · ${format.kg(job.weightKg)}`,
    pill: <BookingPill booking={job} />,
    open: () => openJob(job),
  }));
  return [...trips, ...jobs]
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .map(({ id, at, route, load, pill, open }) => {
      const when = format.dayTime(at);
      return (
        <Card key={id} inset gap="xs" label={`${route}, ${when}, ${load}`} onPress={open}>
          <Row wrap justify="between">
            <Fact icon="clock" color="neutral" text={when} />
            {pill}
          </Row>
          <Text variant="label">{route}</Text>
          <Text variant="caption" color="secondary">
            {load}
          </Text>
        </Card>
      );
    });
}
