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
import { get, patch, post, remove } from './api-call';

export const vehicleService = {
  list: (cursor?: string) => get<Page<Vehicle>>('/vehicles', { cursor }),
  today: (cursor?: string) => get<Page<VehicleDay>>('/owner/today', { cursor }),
  nearby: (query: NearbyVehiclesQuery) => get<NearbyVehicles>('/vehicles/nearby', query),
  create: (body: NewVehicle) => post<Vehicle>('/vehicles', body),
  update: (id: string, change: VehicleChange) => patch<Vehicle>(`/vehicles/${id}`, change),
  delete: (id: string) => remove<Done>(`/vehicles/${id}`),
  assignDriver: (id: string, body: DriverChoice) => post<Vehicle>(`/vehicles/${id}/driver`, body),
  removeDriver: (id: string) => remove<Vehicle>(`/vehicles/${id}/driver`),
};
