import type { NearbyVehicle } from '@rural-cargo/shared/wire';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useBookingPlaced } from '../../hooks/useBookingPlaced';
import { useFormat } from '../../i18n/useFormat';
import type { FormLink } from '../../offline/queue/types';
import type { Failure } from '../../services/api-error';
import { serverNow } from '../../store/clock.store';
import { clearDraft } from '../../store/draft.store';
import { confirm } from '../ui';
import type { FixedRequestInput } from './fixed-form';
import { hasPassed } from './pickup-time';

interface DirectRequest {
  send: (vehicle: NearbyVehicle) => void;
  busy: boolean;
  /** The vehicle at the price that a refusal gave, until the list has caught up. */
  repriced: (vehicle: NearbyVehicle) => NearbyVehicle;
  refused: { vehicle: NearbyVehicle; failure: Pick<Failure, 'code' | 'params'> } | null;
}

/** Asks one driver at the price shown. A refusal that comes later reopens `form`, for that driver. */
export function useDirectRequest(request: FixedRequestInput, form: FormLink): DirectRequest {
  const { t } = useTranslation();
  const format = useFormat();
  const action = useAction('requestFixed');
  const placed = useBookingPlaced();
  const [refused, setRefused] = useState<DirectRequest['refused']>(null);

  const send = async (vehicle: NearbyVehicle): Promise<void> => {
    // The server would take it, as it takes a request that waited on a phone.
    if (hasPassed(request.pickupAt, serverNow()))
      return setRefused({ vehicle, failure: { code: 'time_in_past' } });

    const { id: vehicleId, presetAmount: expectedAmount } = vehicle;
    const { id, name } = vehicle.driver;
    const agreed = await confirm({
      icon: 'truck-check',
      title: t('customer.nearby.ask', { name, amount: format.rupees(expectedAmount) }),
      message: t('customer.nearby.askDetail', { when: format.dayTime(request.pickupAt) }),
      confirmLabel: t('common.send'),
    });
    if (!agreed) return;

    setRefused(null);
    const link = { ...form, params: { ...form.params, driver: { id, name } } };
    const outcome = await action.run(
      { ...request, vehicleId, expectedAmount },
      { draft: { link: () => link, clear: () => clearDraft(form.draft.name) } },
    );
    if ('error' in outcome) setRefused({ vehicle, failure: outcome.error });
    else placed('Offers', outcome.id, request);
  };

  const repriced = (vehicle: NearbyVehicle): NearbyVehicle => {
    const amount = refused?.failure.params?.amount;
    const isStale =
      vehicle.id === refused?.vehicle.id && vehicle.presetAmount === refused.vehicle.presetAmount;
    return isStale && typeof amount === 'number' ? { ...vehicle, presetAmount: amount } : vehicle;
  };
  return { send: (vehicle) => void send(vehicle), busy: action.busy, repriced, refused };
}
