import type { ErrorCode, ErrorParams } from '@rural-cargo/shared';

/** The API's codes, and the two failures that only a phone can have. */
export type FailureCode = ErrorCode | 'offline' | 'not_saved';

export interface Failure {
  code: FailureCode;
  params?: ErrorParams;
}

export class ApiError extends Error implements Failure {
  readonly code: FailureCode;
  readonly params?: ErrorParams;

  constructor({ code, params }: Failure) {
    super(code);
    this.code = code;
    this.params = params;
  }
}
