import type { TripStatus } from '@rural-cargo/shared';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripView } from '../../offline/views';
import type { Tone } from '../../theme';
import { Pill } from '../ui';
import { useTripState } from './useTripState';

const TONES: Record<TripStatus, Tone> = {
  open: 'warning',
  full: 'accent',
  departed: 'info',
  completed: 'success',
  cancelled: 'error',
};

function useLook(trip: TripView): ComponentProps<typeof Pill> {
  const { t } = useTranslation();
  const { status, pausedBy } = useTripState(trip);
  if (trip.pending.length > 0) return { pending: true, label: t('common.pending') };
  if (pausedBy === 'loads_stopped') return { label: t('owner.trip.pausedBy.loads_stopped') };
  if (pausedBy) return { tone: 'error', label: t('owner.trip.paused') };
  return { tone: TONES[status], label: t(`common.tripStatus.${status}`) };
}

export function useTripStatusText(trip: TripView): string {
  return useLook(trip).label;
}

export function TripPill({ trip }: { trip: TripView }): ReactElement {
  return <Pill {...useLook(trip)} />;
}
