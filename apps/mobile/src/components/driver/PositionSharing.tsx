import { MINUTE_MS } from '@rural-cargo/shared';
import { useEffect, type ReactElement } from 'react';
import { useBookings } from '../../hooks/useBookings';
import { useServerNow } from '../../hooks/useServerNow';
import { useUser } from '../../hooks/useUser';
import { watchPosition } from '../../services/location.service';
import { reportPosition } from '../../services/position.service';
import { usePosition } from '../../store/position.store';
import { isUnderWay } from './work';

/** Reports the first fix at once, then the newest each minute. */
function share(): () => void {
  let reported = usePosition.getState().fix;
  const report = (): void => {
    const { fix } = usePosition.getState();
    if (fix && fix !== reported) reportPosition(fix);
    reported = fix;
  };
  const stopWatching = watchPosition(({ lat, lng }) => {
    usePosition.setState({ fix: { lat, lng, takenAt: Date.now() } });
    if (!reported) report();
  });
  const timer = setInterval(report, MINUTE_MS);
  return () => {
    stopWatching();
    clearInterval(timer);
    usePosition.setState({ fix: null });
  };
}

function WhileOnAJob(): null {
  const { data: jobs = [] } = useBookings({ as: 'driver', when: 'upcoming' });
  const now = useServerNow();
  const underWay = jobs.some((job) => isUnderWay(job, now));
  const permission = usePosition((state) => state.permission);
  useEffect(
    () => (underWay && permission !== 'denied' ? share() : undefined),
    [underWay, permission],
  );
  return null;
}

/** Mounted once for the whole app, so that sharing goes on whichever screen is open. */
export function PositionSharing(): ReactElement | null {
  return useUser().roles.includes('driver') ? <WhileOnAJob /> : null;
}
