import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useServerNow } from '../../hooks/useServerNow';
import { useUser } from '../../hooks/useUser';
import type { TripView } from '../../offline/views';
import { Banner, Button } from '../ui';
import { isBeingStopped, mayResume, tripStateAt } from './trip-state';

/** Why a trip takes no bookings, and the way back on sale for whoever has one. */
export function TripPause({ trip }: { trip: TripView }): ReactElement | null {
  const { t } = useTranslation();
  const resume = useAction('resumeTrip');
  const userId = useUser().id;
  const now = useServerNow();
  const { pausedBy } = tripStateAt(trip, now);
  if (!pausedBy) return null;

  const stopped = pausedBy === 'loads_stopped';
  const resumable = mayResume(trip, userId, now);
  const message = (): string => {
    if (stopped && isBeingStopped(trip)) return t('owner.trip.stopUnsent');
    if (pausedBy === 'breakdown' && resumable) return t('owner.trip.resumeHint');
    return t(`owner.trip.pausedUntil.${pausedBy}`);
  };
  return (
    <Banner
      tone={stopped ? 'neutral' : 'warning'}
      icon={pausedBy === 'breakdown' ? 'wrench' : 'pause'}
      title={stopped && isBeingStopped(trip) ? undefined : t(`owner.trip.pausedBy.${pausedBy}`)}
      message={message()}
    >
      {resumable && (
        <Button
          compact
          variant="tinted"
          icon="play"
          label={t(stopped ? 'owner.trip.takeLoads' : 'owner.trip.resume')}
          loading={resume.busy}
          onPress={() => void resume.run({ tripId: trip.id })}
        />
      )}
    </Banner>
  );
}
