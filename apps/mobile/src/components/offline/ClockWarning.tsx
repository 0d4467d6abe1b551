import { indiaDate } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeGuess } from '../../hooks/useServerNow';
import { useFormat } from '../../i18n/useFormat';
import { Banner } from '../ui';

/** With no server to ask, "Today" and "Tomorrow" rest on the phone's clock. */
export function ClockWarning(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { at, doubtful } = useTimeGuess();
  if (!doubtful) return null;
  const date = `${Number(indiaDate(at).slice(-2))} ${format.month(at)}`;
  return (
    <Banner
      tone="warning"
      icon="calendar"
      title={t('offline.clock.title')}
      message={t('offline.clock.message', { date })}
    />
  );
}
