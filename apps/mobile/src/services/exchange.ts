import { HEADERS } from '@rural-cargo/shared';
import type { Problem } from '@rural-cargo/shared/wire';
import { isAxiosError, isCancel, type AxiosInstance, type AxiosResponse } from 'axios';
import type { ApiCall } from './api-call';
import type { Failure } from './api-error';

const TIMEOUT_MS = 20_000;
const FILE_TIMEOUT_MS = 60_000;

type Answer<Result> =
  | { kind: 'ok'; data: Result; etag?: string }
  /** `refused` is final. `busy` (429) and `failing` (5xx) are worth another try. */
  | { kind: 'refused' | 'unauthorized' | 'busy' | 'failing'; failure: Failure };

export type Reply<Result = unknown> =
  (Answer<Result> & { serverTime: number }) | { kind: 'unreachable'; failure: Failure };

export interface ExchangeOptions<Result = unknown> {
  token?: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** The last reply to this call, which a 304 stands for. */
  known?: { etag: string; data: Result };
}

const UNREACHABLE = { kind: 'unreachable', failure: { code: 'offline' } } as const;

function failureIn({ data, status }: AxiosResponse): Failure | null {
  if (data instanceof ArrayBuffer) {
    if (status === 401) return { code: 'unauthorized' };
    return { code: status === 404 ? 'not_found' : 'internal' };
  }
  const problem = data as Partial<Problem> | null;
  return typeof problem?.code === 'string' ? { code: problem.code, params: problem.params } : null;
}

function readAnswer<Result>(
  response: AxiosResponse,
  known: ExchangeOptions<Result>['known'],
): Answer<Result> | null {
  const { status, data, headers } = response;
  if (status === 304) return known ? { kind: 'ok', ...known } : null;
  if (status < 300) {
    // A body that was cut short arrives as unparsed text.
    const whole = typeof data === 'object' && data !== null;
    return whole ? { kind: 'ok', data: data as Result, etag: headers.etag as string } : null;
  }
  const failure = failureIn(response);
  if (status >= 500) return { kind: 'failing', failure: failure ?? { code: 'internal' } };
  if (!failure || status === 408) return null;
  if (status === 401) return { kind: 'unauthorized', failure };
  return { kind: status === 429 ? 'busy' : 'refused', failure };
}

/** Sends one call. Whatever is not a whole reply from our API counts as no reply. */
export async function exchange<Result>(
  http: AxiosInstance,
  call: ApiCall<Result>,
  { token, headers, signal, known }: ExchangeOptions<Result> = {},
): Promise<Reply<Result>> {
  let response: AxiosResponse;
  try {
    response = await http.request({
      method: call.method,
      url: call.path,
      params: call.query,
      data: call.body,
      responseType: call.binary ? 'arraybuffer' : undefined,
      timeout: call.binary ? FILE_TIMEOUT_MS : TIMEOUT_MS,
      validateStatus: null,
      signal,
      headers: {
        accept: '*/*',
        ...headers,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(known && { 'if-none-match': known.etag }),
      },
    });
  } catch (error) {
    if (isCancel(error) || !isAxiosError(error)) throw error;
    return UNREACHABLE;
  }
  const serverTime = Number(response.headers[HEADERS.serverTime]);
  const answer = serverTime > 0 ? readAnswer(response, known) : null;
  return answer ? { ...answer, serverTime } : UNREACHABLE;
}
