import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { UserDataContext } from '../../hooks/useUserData';
import { createQueryClient } from '../../offline/cache/query-client';
import { watchReachability } from '../../offline/reachability';
import { userDataFor, type UserData } from '../../offline/user-data';
import { useClock } from '../../store/clock.store';
import { restoreSession, useSession } from '../../store/session.store';
import { useSettings } from '../../store/settings.store';

/** Restores the session and what the phone has stored for it, and only then shows the app. */
export function DataProvider({ children }: { children: ReactNode }): ReactElement | null {
  const [signedOutClient] = useState(createQueryClient);
  const [userData, setUserData] = useState<UserData | null>();
  const token = useSession(({ session }) => session?.token);

  useEffect(watchReachability, []);
  useEffect(() => {
    const follow = (): void => void userDataFor(useSession.getState().session).then(setUserData);
    void Promise.all([
      restoreSession(),
      useSettings.persist.rehydrate(),
      useClock.persist.rehydrate(),
    ]).then(follow);
    return useSession.subscribe(follow);
  }, []);

  if (userData === undefined || userData?.token !== token) return null;
  return (
    <QueryClientProvider key={token} client={userData?.cache.client ?? signedOutClient}>
      <UserDataContext value={userData}>{children}</UserDataContext>
    </QueryClientProvider>
  );
}
