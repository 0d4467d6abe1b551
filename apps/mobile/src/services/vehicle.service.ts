import type {
  Done,
  DriverChoice,
  NearbyVehicles,
  NearbyVehiclesQuery,
  NewVehicle,
  Page,
  Vehicle,
  VehicleChange,
  VehicleDay,
} from '@rural-cargo/shared/wire';
import { get, patch, post, remove, type ApiCall } from './api-call';

export const vehicleService = {
  list: (cursor?: string): ApiCall<Page<Vehicle>> => get('/vehicles', { cursor }),
  today: (cursor?: string): ApiCall<Page<VehicleDay>> => get('/owner/today', { cursor }),
  nearby: (query: NearbyVehiclesQuery): ApiCall<NearbyVehicles> => get('/vehicles/nearby', query),
  create: (body: NewVehicle): ApiCall<Vehicle> => post('/vehicles', body),
  update: (id: string, change: VehicleChange): ApiCall<Vehicle> => patch(`/vehicles/${id}`, change),
  delete: (id: string): ApiCall<Done> => remove(`/vehicles/${id}`),
  assignDriver: (id: string, body: DriverChoice): ApiCall<Vehicle> =>
    post(`/vehicles/${id}/driver`, body),
  removeDriver: (id: string): ApiCall<Vehicle> => remove(`/vehicles/${id}/driver`),
};
