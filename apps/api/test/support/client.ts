import { HEADERS } from '@rural-cargo/shared';
import type { Problem, User } from '@rural-cargo/shared/wire';
import { io } from 'socket.io-client';

/** A reply's JSON. Tests read it freely. */
type Body = Awaited<ReturnType<typeof JSON.parse>>;

export class ApiError extends Error {
  readonly code: string;
  readonly status: number;

  constructor(
    readonly problem: Problem,
    call: string,
  ) {
    super(`${call}: ${problem.code} ${problem.detail ?? ''}`);
    this.code = problem.code;
    this.status = problem.status;
  }
}

interface CallOptions {
  key?: string;
  headers?: Record<string, string>;
}

/** Calls the API over HTTP. A refusal is thrown as an ApiError; `raw` gives the reply untouched. */
export function createClient(url: string, token?: string) {
  const raw = (method: string, path: string, body?: unknown, options: CallOptions = {}) =>
    fetch(url + path, {
      method,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...(options.key && { [HEADERS.idempotencyKey]: options.key }),
        ...options.headers,
      },
    });
  const call =
    (method: string) =>
    async (path: string, body?: unknown, options?: CallOptions): Promise<Body> => {
      const reply = await raw(method, path, body, options);
      const json = await reply.json();
      if (!reply.ok) throw new ApiError(json as Problem, `${method} ${path}`);
      return json;
    };
  const get = (path: string, query: Record<string, unknown> = {}) => {
    const given = Object.entries(query).filter(([, value]) => value !== undefined);
    const search = new URLSearchParams(given.map(([name, value]) => [name, String(value)]));
    return call('GET')(given.length > 0 ? `${path}?${search}` : path);
  };
  return { url, raw, get, post: call('POST'), patch: call('PATCH'), delete: call('DELETE') };
}

export type Client = ReturnType<typeof createClient>;
export type Person = Client & { id: string; phone: string; token: string };

let nextPhone = 9_100_000_000 + Math.floor(Math.random() * 800_000) * 1000;

export function newPhone() {
  return `+91${nextPhone++}`;
}

export type Profile = Partial<Pick<User, 'phone' | 'name' | 'language' | 'roles'>>;

/** Signs a person in with the stand-in's code. By default a new customer. */
export async function signIn(url: string, profile: Profile = {}): Promise<Person> {
  const {
    phone = newPhone(),
    name = 'Test person',
    language = 'en',
    roles = ['customer'],
  } = profile;
  const anonymous = createClient(url);
  await anonymous.post('/auth/otp', { phone });
  const { token, user } = await anonymous.post('/auth/verify', { phone, code: '123456' });
  const client = createClient(url, token);
  await client.patch('/me', { name, language, roles });
  return { ...client, id: user.id, phone: user.phone, token };
}

/** Opens the person's socket and records every event that it gets. */
export async function connect(person: Pick<Person, 'url' | 'token'>) {
  const socket = io(person.url, {
    auth: { token: person.token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const heard: { name: string; event: Body }[] = [];
  socket.onAny((name, event) => heard.push({ name, event }));
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );
  const events = (name: string) =>
    heard.filter((entry) => entry.name === name).map(({ event }) => event);
  return { socket, heard, events };
}

/** The refusal's code, or 'ok'. */
export function outcomeOf(call: Promise<unknown>) {
  return call.then(
    () => 'ok',
    (error) => (error instanceof ApiError ? error.code : Promise.reject(error)),
  );
}
