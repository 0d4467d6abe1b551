import { ERRORS, type ErrorCode, type ErrorParams } from '@rural-cargo/shared';
import type { Problem } from '@rural-cargo/shared/wire';

/** A definite no, with a code that the app can explain. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(code: ErrorCode, extra: { detail?: string; params?: ErrorParams } = {}) {
    const [status, title] = ERRORS[code];
    super(extra.detail ?? title);
    this.problem = { type: `urn:rural-cargo:${code}`, title, status, code, ...extra };
  }
}

/** Something that whoever runs the server must put right. It is printed without a stack. */
export class OperatorError extends Error {}

/** A missing record and another person's record give the same answer. */
export function found<Found>(record: Found | null | undefined | false): Found {
  if (!record) throw new Refusal('not_found');
  return record;
}

export function postgresError(error: unknown): { code?: string; constraint?: string } {
  return error instanceof Error ? (error as Error & { code?: string; constraint?: string }) : {};
}

/** Turns the breach of a named constraint into the refusal that it stands for. */
export function refuseBreach(codes: Record<string, ErrorCode>): (error: unknown) => never {
  return (error) => {
    const code = codes[postgresError(error).constraint ?? ''];
    throw code ? new Refusal(code) : error;
  };
}

/** For work that may be turned down without anything being wrong. */
export function ignoreRefusal(error: unknown): void {
  if (!(error instanceof Refusal)) throw error;
}
