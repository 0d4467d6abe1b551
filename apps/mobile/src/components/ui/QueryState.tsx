import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../i18n/error-message';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** The part of a data hook's result that the kit reads. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: { code: string } | null;
  refresh: () => unknown;
}

interface Props<Data> {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

/** Data that is at hand always wins over an error, so that saved records stay readable offline. */
export function QueryState<Data>({ query, children }: Props<Data>): ReactElement {
  const { t } = useTranslation();
  if (query.data !== undefined) return <>{children(query.data)}</>;
  if (!query.error) return <Skeleton />;

  const retry = {
    label: t('common.retry'),
    icon: 'refresh',
    onPress: () => void query.refresh(),
  } as const;
  return query.error.code === 'offline' ? (
    <EmptyState
      icon="offline"
      title={t('common.noNetwork')}
      message={t('common.notSaved')}
      action={retry}
    />
  ) : (
    <EmptyState
      icon="error"
      tone="error"
      title={t('common.notLoaded')}
      message={errorMessage(query.error)}
      action={retry}
    />
  );
}
