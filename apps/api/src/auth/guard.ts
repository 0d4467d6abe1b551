import type { FastifyRequest } from 'fastify';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/errors';
import type { Api } from '../platform/http/api';
import { sessionRoom, userRoom } from '../platform/realtime';
import { authenticate, hashSecret } from './sessions.service';

export function bearerToken({ headers }: Pick<FastifyRequest, 'headers'>): string {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
}

/** Every route is private unless it is marked public, and so is every socket. */
export function requireSignIn(api: Api, ctx: Context): void {
  api.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.public) return;
    request.userId = await authenticate(ctx, bearerToken(request));
  });

  ctx.realtime.use((socket, next) => {
    const given: unknown = socket.handshake.auth.token;
    const token = typeof given === 'string' ? given : bearerToken(socket.handshake);
    authenticate(ctx, token).then(
      (userId) => {
        socket.data.userId = userId;
        void socket.join([userRoom(userId), sessionRoom(hashSecret(token))]);
        next();
      },
      (error: unknown) =>
        next(new Error(error instanceof Refusal ? error.problem.code : 'unavailable')),
    );
  });
}
