import { LIMITS } from '@rural-cargo/shared';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { Refusal } from '../errors';

const CAUSES_SHOWN = 5;

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const causes = error.validation.slice(0, CAUSES_SHOWN).map(({ instancePath, message }) => {
      const field = instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
      return `${field}: ${message}`;
    });
    return new Refusal('invalid_request', { detail: causes.join('; ') });
  }
  const status = error.statusCode ?? 500;
  if (status === 413) {
    return new Refusal('body_too_large', { detail: `The limit is ${LIMITS.bodyBytes} bytes.` });
  }
  if (status === 404) return new Refusal('not_found');
  if (status < 500) return new Refusal('invalid_request', { detail: error.message });
  return new Refusal('internal');
}

export function sendProblem(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { problem } = asRefusal(error);
  if (problem.code === 'internal') request.log.error({ err: error }, 'request failed');
  void reply.status(problem.status).type('application/problem+json').send(problem);
}
