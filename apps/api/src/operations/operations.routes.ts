import {
  doneSchema,
  driverChoiceSchema,
  driverProfileSchema,
  idParams,
  invitationAnswerSchema,
  pageOf,
  pageQuery,
  runSheetSchema,
  tripSchema,
  tripStageChangeSchema,
  vehicleChangeSchema,
  vehicleDaySchema,
  vehicleSchema,
} from '@rural-cargo/shared/wire';
import { driverProfile } from '../fleet/driver-profile.service';
import type { Feature } from '../platform/feature';
import { DONE, tappedAt, write } from '../platform/http/api';
import { answerInvitation, chooseDriver, removeDriver } from './assignment.service';
import { ownerDay } from './owner-day.service';
import { advanceTrip, cancelTrip, resumeTrip, runSheet } from './run-sheet.service';
import { changeVehicle, deleteVehicle } from './vehicle-changes.service';

/** What an owner or driver does that touches vehicles, trips and bookings together. */
export const operationsFeature: Feature = {
  routes(api, ctx) {
    const oneVehicle = { params: idParams, response: { 200: vehicleSchema } };
    const oneSheet = { params: idParams, response: { 200: runSheetSchema } };

    api.patch(
      '/vehicles/:id',
      {
        schema: {
          summary: 'Edit a vehicle, or take it off the road',
          body: vehicleChangeSchema,
          ...oneVehicle,
        },
      },
      (request) =>
        write(request, (tx) => changeVehicle(tx, request.userId, request.params.id, request.body)),
    );

    api.delete(
      '/vehicles/:id',
      { schema: { summary: 'Delete a vehicle', params: idParams, response: { 200: doneSchema } } },
      (request) =>
        write(request, (tx) =>
          deleteVehicle(tx, request.userId, request.params.id).then(() => DONE),
        ),
    );

    api.post(
      '/vehicles/:id/driver',
      {
        schema: {
          summary: 'Drive it oneself, or invite a driver',
          body: driverChoiceSchema,
          ...oneVehicle,
        },
      },
      (request) =>
        write(request, (tx) =>
          chooseDriver(tx, request.userId, request.params.id, request.body.phone),
        ),
    );

    api.delete(
      '/vehicles/:id/driver',
      { schema: { summary: 'Remove the driver', ...oneVehicle } },
      (request) => write(request, (tx) => removeDriver(tx, request.userId, request.params.id)),
    );

    api.post(
      '/vehicles/:id/invitation',
      {
        schema: {
          summary: 'Answer an invitation to drive',
          params: idParams,
          body: invitationAnswerSchema,
          response: { 200: driverProfileSchema },
        },
      },
      (request) =>
        write(request, async (tx) => {
          await answerInvitation(tx, request.userId, request.params.id, request.body.accept);
          return driverProfile(tx, request.userId);
        }),
    );

    api.get(
      '/owner/today',
      {
        schema: {
          summary: "Today's work for each of an owner's vehicles",
          querystring: pageQuery,
          response: { 200: pageOf(vehicleDaySchema) },
        },
      },
      ({ userId, query }) => ownerDay(ctx, userId, query.cursor),
    );

    api.get(
      '/trips/:id/run-sheet',
      { schema: { summary: "A trip's loads in route order", ...oneSheet } },
      ({ userId, params }) => runSheet(ctx, userId, params.id),
    );

    api.post(
      '/trips/:id/stage',
      {
        schema: {
          summary: "Move a trip's loads on together",
          body: tripStageChangeSchema,
          ...oneSheet,
        },
      },
      (request) =>
        write(request, (tx) =>
          advanceTrip(tx, request.userId, request.params.id, request.body, tappedAt(request)),
        ),
    );

    api.post(
      '/trips/:id/resume',
      {
        schema: {
          summary: 'Take loads again, after closing or a breakdown',
          params: idParams,
          response: { 200: tripSchema },
        },
      },
      (request) => write(request, (tx) => resumeTrip(tx, request.userId, request.params.id)),
    );

    api.post(
      '/trips/:id/cancel',
      {
        schema: {
          summary: 'Cancel a trip and release its bookings',
          params: idParams,
          response: { 200: tripSchema },
        },
      },
      (request) => write(request, (tx) => cancelTrip(tx, request.userId, request.params.id)),
    );
  },
};
