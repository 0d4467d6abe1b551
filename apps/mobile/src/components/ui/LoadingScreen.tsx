import type { ReactElement } from 'react';
import { QueryState, type Loadable } from './QueryState';
import { Screen } from './Screen';

interface Props {
  title: string;
  query: Loadable<unknown>;
}

/** Stands in for a screen whose record is still loading, or failed to. */
export function LoadingScreen({ title, query }: Props): ReactElement {
  return (
    <Screen title={title}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
