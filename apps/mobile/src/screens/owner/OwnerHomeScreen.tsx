import { toKg, totalGrams } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FIRST_STEPS, FirstSteps } from '../../components/fleet/FirstSteps';
import { VehicleDayCard } from '../../components/fleet/VehicleDayCard';
import { Button, Hero, ListScreen, Section } from '../../components/ui';
import { useOwnerDay, type VehicleDayView } from '../../hooks/useOwnerDay';
import { useUser } from '../../hooks/useUser';
import { useFormat } from '../../i18n/useFormat';
import type { ScreenProps } from '../../navigation/routes';

const hasWork = ({ trips, jobs }: VehicleDayView): boolean => trips.length + jobs.length > 0;

export function OwnerHomeScreen({ navigation }: ScreenProps<'OwnerHome'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name } = useUser();
  const query = useOwnerDay();
  const days = query.data ?? [];
  const [first] = days;
  const hasDriver = days.some(({ vehicle }) => vehicle.driverId);
  const loads = days.flatMap(({ trips, jobs }) => [
    ...trips.map((trip) => ({ weightKg: trip.bookedKg })),
    ...jobs,
  ]);
  const workFirst = [...days.filter(hasWork), ...days.filter((day) => !hasWork(day))];

  const step = FIRST_STEPS[hasDriver ? 2 : first ? 1 : 0];
  const takeStep = (): void => {
    if (hasDriver) navigation.navigate('TripForm');
    else if (first) navigation.navigate('VehicleDetail', { vehicleId: first.vehicle.id });
    else navigation.navigate('VehicleForm');
  };

  return (
    <ListScreen
      title={t('common.home')}
      subtitle={t('common.role.owner')}
      query={{
        ...query,
        data: query.data && workFirst.map((day) => ({ id: day.vehicle.id, day })),
      }}
      renderItem={({ day }) => <VehicleDayCard day={day} />}
      empty={<FirstSteps done={0} />}
      footer={query.data && <Button icon={step.icon} label={t(step.title)} onPress={takeStep} />}
    >
      <Hero
        icon="garage"
        title={t('owner.home.greeting', { name })}
        subtitle={
          hasDriver
            ? t('owner.home.working', { busy: days.filter(hasWork).length, count: days.length })
            : query.data && t('owner.steps.intro')
        }
        figure={hasDriver ? format.kg(toKg(totalGrams(loads))) : undefined}
        figureLabel={t('owner.home.bookedToday')}
      />
      {first && !hasDriver && <FirstSteps done={1} />}
      {hasDriver && (
        <Section
          title={t('owner.home.today')}
          action={{ label: t('owner.home.allTrips'), onPress: () => navigation.navigate('Trips') }}
        />
      )}
    </ListScreen>
  );
}
