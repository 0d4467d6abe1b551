/** One HTTP call, described as data so that it can be sent now or from the queue. */
export interface ApiCall<Result = unknown> {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  query?: object;
  body?: object;
  /** The reply is a file, not JSON. */
  binary?: boolean;
  /** Never set: it only carries the type of the reply. */
  result?: Result;
}

export function get<Result>(path: string, query?: object): ApiCall<Result> {
  return { method: 'GET', path, query };
}

export function post<Result>(path: string, body: object = {}): ApiCall<Result> {
  return { method: 'POST', path, body };
}

export function patch<Result>(path: string, body: object): ApiCall<Result> {
  return { method: 'PATCH', path, body };
}

export function remove<Result>(path: string): ApiCall<Result> {
  return { method: 'DELETE', path };
}
