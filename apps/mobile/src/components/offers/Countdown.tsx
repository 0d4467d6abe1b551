import { MINUTE_MS } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../hooks/useServerNow';
import { useFormat } from '../../i18n/useFormat';
import { Fact } from '../ui';

const SECOND_MS = 1000;
const HURRY_MS = 10 * MINUTE_MS;

export function Countdown({ until }: { until: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const left = Date.parse(until) - useServerNow(SECOND_MS);
  if (left <= 0) return <Fact icon="timer" text={t('common.offerStatus.expired')} />;

  const time =
    left < MINUTE_MS
      ? t('booking.seconds', { value: Math.ceil(left / SECOND_MS) })
      : format.duration(left - (left % MINUTE_MS));
  return (
    <Fact
      icon="timer"
      color={left < HURRY_MS ? 'warning' : 'secondary'}
      text={t('booking.timeLeft', { time })}
    />
  );
}
