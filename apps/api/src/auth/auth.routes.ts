import {
  codeRequestSchema,
  doneSchema,
  sessionSchema,
  userChangeSchema,
  userIdsSchema,
  userSchema,
  verifyRequestSchema,
} from '@rural-cargo/shared/wire';
import type { Feature } from '../platform/feature';
import { DONE, write } from '../platform/http/api';
import { bearerToken } from './guard';
import { closeSession } from './sessions.service';
import { forgetOldSignIns, sendCode, verifyCode } from './sign-in.service';
import { changeUser, erasedAmong, getUser, toUser } from './users.service';

export const authFeature: Feature = {
  chores: [{ name: 'forget-old-sign-ins', cron: '10 * * * *', run: forgetOldSignIns }],
  routes(api, ctx) {
    api.post(
      '/auth/otp',
      {
        config: { public: true },
        schema: {
          summary: 'Send a sign-in code',
          body: codeRequestSchema,
          response: { 200: doneSchema },
        },
      },
      ({ body, ip }) => sendCode(ctx, body, ip).then(() => DONE),
    );

    api.post(
      '/auth/verify',
      {
        config: { public: true },
        schema: {
          summary: 'Trade a code for a token',
          body: verifyRequestSchema,
          response: { 200: sessionSchema },
        },
      },
      ({ body, ip }) => verifyCode(ctx, body, ip),
    );

    api.post(
      '/auth/sign-out',
      { schema: { summary: 'Revoke this token', response: { 200: doneSchema } } },
      (request) => closeSession(ctx, bearerToken(request)).then(() => DONE),
    );

    api.post(
      '/auth/erased',
      {
        config: { public: true },
        schema: {
          summary: 'Which of these people have been erased, so that a phone can forget them',
          body: userIdsSchema,
          response: { 200: userIdsSchema },
        },
      },
      async ({ body }) => ({ userIds: await erasedAmong(ctx, body.userIds) }),
    );

    api.get(
      '/me',
      { schema: { summary: 'The signed-in person', response: { 200: userSchema } } },
      ({ userId }) => getUser(ctx, userId).then(toUser),
    );

    api.patch(
      '/me',
      {
        schema: {
          summary: 'Change name, language, roles or preferences',
          body: userChangeSchema,
          response: { 200: userSchema },
        },
      },
      (request) => write(request, (tx) => changeUser(tx, request.userId, request.body)),
    );
  },
};
