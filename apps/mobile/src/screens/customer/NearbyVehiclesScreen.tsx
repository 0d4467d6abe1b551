import { toKg, totalGrams, VEHICLE_TYPES, type VehicleType } from '@rural-cargo/shared';
import type { NearbyVehicle } from '@rural-cargo/shared/wire';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Journey } from '../../components/booking/Journey';
import { NearbyVehicleCard } from '../../components/request/NearbyVehicleCard';
import {
  Banner,
  ChipGroup,
  confirm,
  EmptyState,
  Fact,
  Hero,
  ListScreen,
  Row,
} from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useBookingPlaced } from '../../hooks/useBookingPlaced';
import { useNearbyVehicles } from '../../hooks/useNearbyVehicles';
import { withData } from '../../hooks/useRead';
import { errorMessage } from '../../i18n/error-message';
import { useFormat } from '../../i18n/useFormat';
import type { ScreenProps } from '../../navigation/routes';
import { clearDraft } from '../../store/draft.store';

export function NearbyVehiclesScreen({
  route,
  navigation,
}: ScreenProps<'NearbyVehicles'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { request, form, driver } = route.params;
  const { pickup, drop, pickupAt } = request;
  const weightKg = toKg(totalGrams(request.items));
  const [type, setType] = useState<VehicleType | 'all'>('all');
  const vehicleType = type === 'all' ? undefined : type;
  const nearby = useNearbyVehicles({ pickup, drop, pickupAt, weightKg, vehicleType });
  const send = useAction('requestFixed');
  const placed = useBookingPlaced();

  const wanted = nearby.data?.filter((vehicle) => vehicle.driver.id === driver?.id) ?? [];
  const vehicles = nearby.data && [...new Set([...wanted, ...nearby.data])];

  const book = async (vehicle: NearbyVehicle): Promise<void> => {
    const { id: vehicleId, presetAmount: expectedAmount } = vehicle;
    const agreed = await confirm({
      icon: 'truck-check',
      title: t('customer.nearby.ask', {
        name: vehicle.driver.name,
        amount: format.rupees(expectedAmount),
      }),
      message: t('customer.nearby.askDetail'),
      confirmLabel: t('common.send'),
    });
    if (!agreed) return;
    const outcome = await send.run(
      { ...request, vehicleType: vehicle.type, vehicleId, expectedAmount },
      { draft: { link: () => form, clear: () => clearDraft(form.draft.name) } },
    );
    if (!('error' in outcome)) placed('Offers', outcome.id, request);
  };

  return (
    <ListScreen
      title={t('customer.nearby.title')}
      subtitle={t('customer.nearby.subtitle')}
      query={withData(nearby, vehicles)}
      footer={send.error && <Banner tone="error" message={errorMessage(send.error)} />}
      renderItem={(vehicle, index) => (
        <NearbyVehicleCard
          vehicle={vehicle}
          first={index === 0}
          disabled={send.busy}
          onBook={() => void book(vehicle)}
        />
      )}
      empty={
        <EmptyState
          icon="truck-off"
          title={t('customer.nearby.none')}
          message={t('customer.nearby.noneNext')}
          action={{
            label: t('customer.nearby.backToForm'),
            icon: 'back',
            onPress: navigation.goBack,
          }}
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
      {driver && type === 'all' && vehicles && wanted.length === 0 && (
        <Banner tone="warning" message={t('customer.nearby.driverAway', { name: driver.name })} />
      )}
    </ListScreen>
  );
}
