import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerInfo } from '../../hooks/useServerInfo';
import { useRouteName } from '../trips/useRouteName';
import { Button, EmptyState } from '../ui';
import type { SearchForm } from './useSearchForm';

/** A search that finds the sample trips. Only a demo server has one. */
export function SampleSearch({ form }: { form: SearchForm }): ReactElement | null {
  const { t } = useTranslation();
  const routeName = useRouteName();
  const demo = useServerInfo().data?.demo;
  if (!demo || (form.pickup?.label === demo.pickup.label && form.drop?.label === demo.drop.label)) {
    return null;
  }
  const { pickup, drop } = demo;
  const route = routeName(pickup, drop);
  return (
    <Button
      variant="tinted"
      icon="idea"
      label={t('load.search.sample', { route })}
      onPress={() => form.change({ pickup, drop })}
    />
  );
}

export function SearchStart({ form }: { form: SearchForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SampleSearch form={form} />
      <EmptyState
        icon="route"
        title={t('load.search.start')}
        message={t('load.search.startNext')}
      />
    </>
  );
}
