import type { User } from '@rural-cargo/shared/wire';
import type { ApiCall } from '../../services/api-call';
import type { RecordCache } from '../cache/record-cache';
import type { Expected } from '../views/types';
import type { ActionInputs, ActionType } from './inputs';

export type RecordKind = keyof Expected;

/** The person's own `me`, `driver` and `inbox` records need no id. */
export function recordName(kind: RecordKind, id?: string): string {
  return kind === 'me' || kind === 'driver' || kind === 'inbox' ? kind : `${kind}:${id}`;
}

export interface Links {
  /** The records that show the action, its own first. */
  touches: string[];
  /** An action is dropped when an earlier one that provides what it needs is dropped. */
  needs: string[];
  provides: string[];
}

/** Links of an action that creates a record. */
export function creating(kind: RecordKind, id: string, needs: string[] = []): Links {
  return { touches: [recordName(kind, id)], needs, provides: [recordName(kind, id)] };
}

/** Links of an action that changes a record. */
export function changing(kind: RecordKind, id?: string, more: Partial<Links> = {}): Links {
  const name = recordName(kind, id);
  return { touches: [name], needs: [name, ...(more.needs ?? [])], provides: more.provides ?? [] };
}

export interface EffectContext {
  id: string;
  /** When the person tapped, by the server's clock. */
  at: string;
  user: User;
}

export interface Declaration<Input, Result> {
  /**
   * Until the server answers, a `pending` action is marked on its records. An `assumed` one
   * concerns only the person and cannot lose a race, so its records show it as done.
   */
  offline: 'pending' | 'assumed';
  call: (input: Input, id: string) => ApiCall<Result>;
  links: (input: Input, id: string) => Links;
  /** The record that the action will create, as it looks until then. */
  creates?: { [Kind in RecordKind]?: (input: Input, context: EffectContext) => Expected[Kind] };
  /** What the action is expected to change on each record that it touches. */
  expects?: {
    [Kind in RecordKind]?: (
      input: Input,
      record: Expected[Kind],
      context: EffectContext,
    ) => Partial<Expected[Kind]>;
  };
  /** Puts the reply in the cache, so that showing it takes no second call. */
  applied: (cache: RecordCache, result: Result, input: Input) => void;
}

/** Ties a declaration to its action's input, and infers the result from its call. */
export function declare<Type extends ActionType, Result>(
  type: Type,
  declaration: Declaration<ActionInputs[Type], Result>,
): Record<Type, Declaration<ActionInputs[Type], Result>> {
  return { [type]: declaration } as Record<Type, Declaration<ActionInputs[Type], Result>>;
}
