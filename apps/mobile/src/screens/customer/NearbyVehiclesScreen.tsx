import { toKg, totalGrams, VEHICLE_TYPES, type VehicleType } from '@rural-cargo/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Journey } from '../../components/booking/Journey';
import { NearbyVehicleCard } from '../../components/request/NearbyVehicleCard';
import { ReplacedNotice } from '../../components/request/ReplacedNotice';
import { useDirectRequest } from '../../components/request/useDirectRequest';
import { Banner, ChipGroup, EmptyState, Fact, Hero, ListScreen, Row } from '../../components/ui';
import { useNearbyVehicles } from '../../hooks/useNearbyVehicles';
import { withData } from '../../hooks/useRead';
import { useReplacedRequest } from '../../hooks/useReplacedRequest';
import { errorMessage } from '../../i18n/error-message';
import { useFormat } from '../../i18n/useFormat';
import type { ScreenProps } from '../../navigation/routes';

/** Refusals that the list answers, with a new price or without that vehicle. */
const ABOUT_THE_VEHICLE = [
  'price_changed',
  'vehicle_busy',
  'vehicle_too_small',
  'driver_unavailable',
];

export function NearbyVehiclesScreen({
  route,
  navigation,
}: ScreenProps<'NearbyVehicles'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { request, form, driver } = route.params;
  const { pickup, drop, pickupAt } = request;
  const weightKg = toKg(totalGrams(request.items));
  const replaced = useReplacedRequest(request.replaces);
  const { send, busy, repriced, refused } = useDirectRequest(
    { ...request, replaces: replaced.openId },
    form,
  );

  // A driver who is wanted by name is shown whatever he drives now.
  const [type, setType] = useState<VehicleType | 'all'>(driver ? 'all' : request.vehicleType);
  const vehicleType = type === 'all' ? undefined : type;
  const hire = replaced.withoutAnswered({ pickup, drop, pickupAt, weightKg });
  const nearby = useNearbyVehicles({ ...hire, vehicleType });
  const wanted = nearby.data?.filter((vehicle) => vehicle.driver.id === driver?.id) ?? [];
  const vehicles = nearby.data && [...new Set([...wanted, ...nearby.data])].map(repriced);

  const back = {
    label: t('customer.nearby.backToForm'),
    icon: 'back',
    onPress: navigation.goBack,
  } as const;
  const showAll = {
    label: t('customer.nearby.allTypes'),
    icon: 'truck',
    onPress: () => setType('all'),
  } as const;
  const refusal = refused && (
    <Banner
      tone="error"
      title={t('customer.nearby.notAsked', { name: refused.vehicle.driver.name })}
      message={errorMessage(refused.failure)}
      action={ABOUT_THE_VEHICLE.includes(refused.failure.code) ? undefined : back}
    />
  );

  return (
    <ListScreen
      title={t('customer.nearby.title')}
      subtitle={t('customer.nearby.subtitle')}
      query={withData(nearby, vehicles)}
      footer={replaced.taken ? <ReplacedNotice replaced={replaced} /> : refusal}
      renderItem={(vehicle, index) => (
        <NearbyVehicleCard
          vehicle={vehicle}
          first={index === 0}
          disabled={busy || replaced.taken}
          onBook={() => send(vehicle)}
        />
      )}
      empty={
        <EmptyState
          icon="truck-off"
          title={t(vehicleType ? 'customer.nearby.noneOfType' : 'customer.nearby.none')}
          message={vehicleType ? undefined : t('customer.nearby.noneNext')}
          action={vehicleType ? showAll : back}
        />
      }
    >
      <Hero>
        <Journey from={pickup} to={drop} />
        <Row wrap>
          <Fact icon="clock" color="neutral" text={format.dayTime(pickupAt)} />
          <Fact icon="weight" color="neutral" text={format.kg(weightKg)} />
          {nearby.roadKm !== undefined && (
            <Fact
              icon="road"
              color="neutral"
              text={t('booking.about', { value: format.km(nearby.roadKm) })}
            />
          )}
        </Row>
      </Hero>
      {!replaced.taken && <ReplacedNotice replaced={replaced} />}
      <ChipGroup
        fill
        label={t('customer.request.vehicleType')}
        options={[
          { value: 'all' as const, label: t('common.all') },
          ...VEHICLE_TYPES.map((value) => ({ value, label: t(`common.vehicleType.${value}`) })),
        ]}
        value={type}
        onChange={setType}
      />
      {driver && !vehicleType && vehicles && !nearby.hasMore && wanted.length === 0 && (
        <Banner tone="warning" message={t('customer.nearby.driverAway', { name: driver.name })} />
      )}
    </ListScreen>
  );
}
