import { parsePhone } from '@rural-cargo/shared';
import type { Vehicle } from '@rural-cargo/shared/wire';
import { vehicleService } from '../../services/vehicle.service';
import type { RecordCache } from '../cache/record-cache';
import { drivenBy, unsentVehicle } from '../views/unsent-records';
import { changing, creating, declare } from './declaration';

/** A trip needs its vehicle to have a driver. */
export function driverOf(vehicleId: string): string {
  return `driver-of:${vehicleId}`;
}

const storeVehicle = (cache: RecordCache, vehicle: Vehicle): void =>
  cache.vehicleChanged(vehicle.id, vehicle);

export const vehicleActions = {
  ...declare('createVehicle', {
    offline: 'pending',
    call: (input, id) => vehicleService.create({ ...input, id }),
    links: (_, id) => creating('vehicle', id),
    creates: { vehicle: unsentVehicle },
    applied: storeVehicle,
  }),

  ...declare('updateVehicle', {
    offline: 'pending',
    call: ({ vehicleId, change }) => vehicleService.update(vehicleId, change),
    links: ({ vehicleId }) => changing('vehicle', vehicleId),
    expects: { vehicle: ({ change }) => change },
    applied: storeVehicle,
  }),

  ...declare('deleteVehicle', {
    offline: 'pending',
    call: ({ vehicleId }) => vehicleService.delete(vehicleId),
    links: ({ vehicleId }) => changing('vehicle', vehicleId),
    applied: (cache, _, { vehicleId }) => cache.vehicleChanged(vehicleId, null),
  }),

  ...declare('assignDriver', {
    offline: 'pending',
    call: ({ vehicleId, phone }) => vehicleService.assignDriver(vehicleId, { phone }),
    links: ({ vehicleId }) => changing('vehicle', vehicleId, { provides: [driverOf(vehicleId)] }),
    expects: {
      vehicle: ({ phone }, _, { user }) =>
        parsePhone(phone) === user.phone ? drivenBy(user) : { invitedPhone: phone },
    },
    applied: storeVehicle,
  }),

  ...declare('removeDriver', {
    offline: 'pending',
    call: ({ vehicleId }) => vehicleService.removeDriver(vehicleId),
    links: ({ vehicleId }) => changing('vehicle', vehicleId),
    expects: { vehicle: () => drivenBy(null) },
    applied: storeVehicle,
  }),
};
