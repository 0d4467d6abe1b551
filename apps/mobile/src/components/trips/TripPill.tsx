import type { TripStatus } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripView } from '../../offline/views';
import type { Tone } from '../../theme';
import { Pill } from '../ui';

const TONES: Record<TripStatus, Tone> = {
  open: 'warning',
  full: 'accent',
  departed: 'info',
  completed: 'success',
  cancelled: 'error',
};

export function TripPill({ trip }: { trip: TripView }): ReactElement {
  const { t } = useTranslation();
  if (trip.pending.length > 0) return <Pill pending label={t('common.pending')} />;
  if (trip.pausedBy) return <Pill tone="error" label={t('owner.trip.paused')} />;
  return <Pill tone={TONES[trip.status]} label={t(`common.tripStatus.${trip.status}`)} />;
}
