import type {
  Done,
  DriverChange,
  DriverProfile,
  InvitationAnswer,
  PlanRequest,
  PositionReport,
} from '@rural-cargo/shared/wire';
import { get, patch, post } from './api-call';

export const driverService = {
  get: () => get<DriverProfile>('/me/driver'),
  update: (change: DriverChange) => patch<DriverProfile>('/me/driver', change),
  requestPlan: (body: PlanRequest) => post<DriverProfile>('/me/plan-request', body),
  answerInvitation: (vehicleId: string, body: InvitationAnswer) =>
    post<DriverProfile>(`/vehicles/${vehicleId}/invitation`, body),
  reportPosition: (report: PositionReport) => post<Done>('/me/position', report),
};
