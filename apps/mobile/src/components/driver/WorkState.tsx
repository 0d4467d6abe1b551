import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/useUser';
import { EmptyState, QueryState } from '../ui';
import type { Loadable } from '../ui/QueryState';

interface Props<Data> {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

/** The server stops showing work that has passed to another driver, and trying again cannot help. */
export function WorkState<Data>({ query, children }: Props<Data>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDriver = useUser().roles.includes('driver');
  if (query.error?.code !== 'not_found' || !isDriver) {
    return <QueryState query={query}>{children}</QueryState>;
  }
  return (
    <EmptyState
      icon="switch"
      title={t('driver.jobs.notYours')}
      message={t('driver.jobs.notYoursNext')}
      action={{
        label: t('driver.jobs.title'),
        onPress: () => navigation.navigate('DriverJobs', undefined, { pop: true }),
      }}
    />
  );
}
