import {
  driverChangeSchema,
  driverProfileSchema,
  idParams,
  newVehicleSchema,
  pageOf,
  pageQuery,
  planRequestSchema,
  vehicleSchema,
} from '@rural-cargo/shared/wire';
import type { Feature } from '../platform/feature';
import { write } from '../platform/http/api';
import { mapPage } from '../platform/paging';
import { givePlanNotices, requestPlan } from './allowance.service';
import { driverProfile } from './driver-profile.service';
import { changeDriver } from './drivers.service';
import {
  addVehicle,
  getVehicle,
  ownedVehicles,
  presentVehicle,
  presentVehicles,
  requireOperator,
} from './vehicles.service';

export const fleetFeature: Feature = {
  // From 08:30 to 19:30 in India, so that no SMS comes at night.
  chores: [{ name: 'give-plan-notices', cron: '0 3-14 * * *', run: givePlanNotices }],
  routes(api, ctx) {
    const profile = { 200: driverProfileSchema };

    api.get(
      '/me/driver',
      { schema: { summary: "One's driver profile", response: profile } },
      ({ userId }) => driverProfile(ctx, userId),
    );

    api.patch(
      '/me/driver',
      {
        schema: {
          summary: 'Set availability, base and coverage',
          body: driverChangeSchema,
          response: profile,
        },
      },
      (request) =>
        write(request, async (tx) => {
          await changeDriver(tx, request.userId, request.body);
          return driverProfile(tx, request.userId);
        }),
    );

    api.post(
      '/me/plan-request',
      {
        schema: {
          summary: 'Ask the operator for a plan',
          body: planRequestSchema,
          response: profile,
        },
      },
      (request) =>
        write(request, async (tx) => {
          await requestPlan(tx, request.userId, request.body.planId);
          return driverProfile(tx, request.userId);
        }),
    );

    api.post(
      '/vehicles',
      {
        schema: {
          summary: 'Add a vehicle',
          body: newVehicleSchema,
          response: { 200: vehicleSchema },
        },
      },
      (request) => write(request, (tx) => addVehicle(tx, request.userId, request.body)),
    );

    api.get(
      '/vehicles',
      {
        schema: {
          summary: 'The vehicles that one owns',
          querystring: pageQuery,
          response: { 200: pageOf(vehicleSchema) },
        },
      },
      ({ userId, query }) =>
        mapPage(ownedVehicles(ctx, userId, query.cursor), (rows) =>
          presentVehicles(ctx, rows, userId),
        ),
    );

    api.get(
      '/vehicles/:id',
      {
        schema: {
          summary: 'A vehicle that one owns or drives',
          params: idParams,
          response: { 200: vehicleSchema },
        },
      },
      async ({ userId, params }) =>
        presentVehicle(ctx, requireOperator(await getVehicle(ctx, params.id), userId), userId),
    );
  },
};
