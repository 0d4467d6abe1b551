import type { Booking, VehicleOption } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { PlacesLeft } from './PlacesLeft';
import { PresetPrice } from './PresetPrice';
import { presetAmount, vehicleChoices } from './request-state';
import { VehicleChoice } from './VehicleChoice';

interface Props {
  booking: Booking;
  vehicle: VehicleOption;
  onChooseVehicle: (id: string) => void;
}

/** What a driver weighs before he answers. */
export function RequestTerms({ booking, vehicle, onChooseVehicle }: Props): ReactElement | null {
  const { request } = booking;
  if (!request) return null;
  return (
    <>
      <VehicleChoice
        vehicles={vehicleChoices(booking)}
        chosenId={vehicle.id}
        onChoose={onChooseVehicle}
      />
      <PresetPrice
        amount={presetAmount(booking, vehicle)}
        vehicle={vehicle}
        roadKm={request.roadKm}
        weightKg={booking.weightKg}
      />
      {!request.direct && <PlacesLeft places={request.placesLeft} />}
    </>
  );
}
