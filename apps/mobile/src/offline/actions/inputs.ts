import type {
  Broadcast,
  DriverChange,
  InvitationAnswer,
  NewFixedBooking,
  NewOffer,
  NewRating,
  NewSchedule,
  NewSharedBooking,
  NewTrip,
  NewVehicle,
  DriverChoice,
  PlanRequest,
  ReadMark,
  Release,
  ScheduleChange,
  StageChange,
  TripChange,
  TripMatch,
  TripStageChange,
  UserChange,
  VehicleBrief,
  VehicleChange,
} from '@rural-cargo/shared/wire';

type OnBooking = { bookingId: string };
type OnOffer = OnBooking & { offerId: string };
type OnTrip = { tripId: string };
type OnVehicle = { vehicleId: string };
/** The whole vehicle, so that a record can be drawn before the server has seen it. */
type WithVehicle<Fields> = Omit<Fields, 'id' | 'vehicleId'> & { vehicle: VehicleBrief };
type Nothing = Record<string, never>;

/** What each action is given. These shapes are stored on phones: see FORMAT in queue-format.ts. */
export interface ActionInputs {
  bookShared: Pick<NewSharedBooking, 'pickup' | 'drop' | 'items' | 'note' | 'expectedPickupAt'> & {
    match: TripMatch;
  };
  requestFixed: Omit<NewFixedBooking, 'id' | 'hireType'>;
  cancelBooking: OnBooking;
  releaseBooking: OnBooking & Release;
  advanceStage: OnBooking & StageChange;
  rateBooking: OnBooking & NewRating;

  broadcastRequest: OnBooking & Broadcast;
  declineRequest: OnBooking;
  sendOffer: OnBooking & { offer: NewOffer };
  acceptOffer: OnOffer & { expectedAmount: number };
  withdrawOffer: OnOffer;

  createTrip: WithVehicle<NewTrip>;
  updateTrip: OnTrip & { change: TripChange };
  closeTrip: OnTrip;
  resumeTrip: OnTrip;
  cancelTrip: OnTrip;
  advanceTrip: OnTrip & TripStageChange & { bookingIds: string[] };
  createSchedule: WithVehicle<NewSchedule>;
  updateSchedule: { scheduleId: string; change: ScheduleChange };
  deleteSchedule: { scheduleId: string };

  createVehicle: Omit<NewVehicle, 'id'>;
  updateVehicle: OnVehicle & { change: VehicleChange };
  deleteVehicle: OnVehicle;
  assignDriver: OnVehicle & DriverChoice;
  removeDriver: OnVehicle;

  answerInvitation: OnVehicle & InvitationAnswer;
  updateDriver: DriverChange;
  requestPlan: PlanRequest;
  updateMe: UserChange;
  requestDeletion: Nothing;
  cancelDeletion: Nothing;
  markRead: ReadMark;
}

export type ActionType = keyof ActionInputs;

export type ActionRequest = {
  [Type in ActionType]: { type: Type; input: ActionInputs[Type] };
}[ActionType];
