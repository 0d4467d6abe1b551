import { QueryObserver } from '@tanstack/react-query';
import { vi } from 'vitest';

/** Starts the app's whole data layer afresh, as DataProvider does, on what the device has stored. */
export async function launchApp() {
  vi.resetModules();
  const account = await import('../../../src/store/account');
  const { useSession, restoreSession } = await import('../../../src/store/session.store');
  const { useQueue } = await import('../../../src/store/queue.store');
  const { useConnection } = await import('../../../src/store/connection.store');
  const { userDataFor, openedUserData } = await import('../../../src/offline/user-data');
  const { watchReachability } = await import('../../../src/offline/reachability');
  const { queries } = await import('../../../src/offline/cache/queries');
  const { watchBooking } = await import('../../../src/services/socket.service');

  const follow = () => userDataFor(useSession.getState().session);
  const clock = await import('../../../src/store/clock.store');
  const { useSettings } = await import('../../../src/store/settings.store');
  const { useSignIn } = await import('../../../src/store/sign-in.store');
  const { forgetErasedPeople } = await import('../../../src/offline/erased-people');
  const { announcements } = await import('../../../src/offline/announcements');
  const announced: unknown[] = [];
  announcements.subscribe(({ latest }) => announced.push(latest));
  await Promise.all([
    restoreSession(),
    useSettings.persist.rehydrate(),
    clock.useClock.persist.rehydrate(),
  ]);
  await follow();
  const stops = [watchReachability(), useSession.subscribe(follow), forgetErasedPeople()];

  return {
    account,
    queries,
    announced,
    client: await import('../../../src/services/client'),
    clock,
    drafts: await import('../../../src/store/draft.store'),
    position: await import('../../../src/services/position.service'),
    session: () => useSession.getState().session,
    language: () => useSettings.getState().language,
    signInState: () => useSignIn.getState(),
    connection: () => useConnection.getState(),
    waiting: () => useQueue.getState().actions,
    refusals: () => useQueue.getState().refusals,
    get cache() {
      return openedUserData()!.cache;
    },
    get queue() {
      return openedUserData()!.queue;
    },
    async signIn({ phone }: { phone: string }) {
      await account.requestCode(phone);
      await account.signIn(phone, '123456');
      await follow();
    },
    /** Follows a booking as its screen does. */
    openBooking(id: string) {
      const { cache } = openedUserData()!;
      const observer = new QueryObserver(cache.client, queries.booking(cache, id));
      stops.push(
        watchBooking(id),
        observer.subscribe(() => undefined),
      );
      return observer;
    },
    async quit() {
      stops.forEach((stop) => stop());
      await userDataFor(null);
    },
  };
}

export type App = Awaited<ReturnType<typeof launchApp>>;
