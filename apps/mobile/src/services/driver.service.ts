import type {
  Done,
  DriverChange,
  DriverProfile,
  InvitationAnswer,
  PlanRequest,
  PositionReport,
} from '@rural-cargo/shared/wire';
import { get, patch, post, type ApiCall } from './api-call';

export const driverService = {
  get: (): ApiCall<DriverProfile> => get('/me/driver'),
  update: (change: DriverChange): ApiCall<DriverProfile> => patch('/me/driver', change),
  requestPlan: (body: PlanRequest): ApiCall<DriverProfile> => post('/me/plan-request', body),
  answerInvitation: (vehicleId: string, body: InvitationAnswer): ApiCall<DriverProfile> =>
    post(`/vehicles/${vehicleId}/invitation`, body),
  reportPosition: (report: PositionReport): ApiCall<Done> => post('/me/position', report),
};
