import type { Failure } from '../../services/api-error';
import type { Reply } from '../../services/exchange';
import type { ActionRequest } from '../actions/inputs';
import type { ClockReading } from './clock-reading';

/** The filled form that a refusal reopens. */
export interface FormLink {
  route: string;
  params?: object;
  draft: { name: string; values: object };
}

export type Action = ActionRequest & {
  /** The idempotency key, and the id of the record that the action creates, if any. */
  id: string;
  /** By the phone's clock. */
  queuedAt: number;
  /** What else the phone knew of the time then. */
  clock?: Omit<ClockReading, 'phoneMs'>;
  /** Stored before the first attempt. While false, the server cannot have applied the action. */
  attempted: boolean;
  /** It kept failing while the API was otherwise up, and now waits for the person. */
  setAside: boolean;
  form?: FormLink;
};

export interface Refusal {
  action: Action;
  /** Null when the action before it was discarded rather than refused. */
  failure: Failure | null;
  /** It was never sent, because an action that it depends on was dropped. */
  followed: boolean;
  /** When the server refused it, by the server's clock. */
  at?: number;
  /** The person has had its notice in front of them. */
  seen?: boolean;
}

export interface QueueState {
  actions: Action[];
  refusals: Refusal[];
  /** The ids of the latest records that were begun here and then refused, discarded or called off. */
  neverMade: string[];
  /** What was stored but cannot be read. It is never sent, and stays until the person removes it. */
  unreadable: string[];
}

export interface QueueSnapshot extends QueueState {
  /** The last attempt failed, and the queue waits to try again. */
  stalled: boolean;
  /** Storage cannot be read, so nobody knows what waits in it. */
  outOfReach: boolean;
  /** The actions whose callers still wait for the answer. */
  awaited: string[];
}

export type Outcome<Result = unknown> =
  | { status: 'applied'; id: string; result: Result }
  | { status: 'pending'; id: string }
  /** The record was made and ended on this phone, and the server never hears of it. */
  | { status: 'called_off'; id: string }
  | { status: 'refused' | 'not_saved'; error: Failure };

export type DiscardOutcome = 'discarded' | 'already_applied' | 'unreachable';

export interface QueueStorage {
  read: () => Promise<string | null>;
  write: (text: string) => Promise<void>;
}

export interface Transport {
  /** False if the last call got no answer. */
  isOnline: () => boolean;
  /** Whether the API has answered since the app started or the phone woke. */
  hasRecentReply: () => boolean;
  /** Asks the API whether it is up. */
  probe: () => Promise<boolean>;
  send: (action: Action, waitedMs: number) => Promise<Reply>;
  discard: (action: Action) => Promise<DiscardOutcome>;
}

export interface Clock {
  read: () => ClockReading;
  /** Returns a function that cancels the call. */
  after: (ms: number, call: () => void) => () => void;
}

interface QueueListeners {
  onChange: (snapshot: QueueSnapshot) => void;
  /** Awaited before the action leaves the queue, so that its record never vanishes in between. */
  onApplied: (action: Action, result: unknown) => Promise<void>;
  onRefused: (refusal: Refusal, shownInPlace: boolean) => void;
}

export interface QueueDependencies extends QueueListeners {
  storage: QueueStorage;
  transport: Transport;
  clock: Clock;
  newId: () => string;
}
