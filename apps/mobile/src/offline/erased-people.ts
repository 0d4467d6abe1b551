import { LIMITS } from '@rural-cargo/shared';
import { accountService } from '../services/account.service';
import { send } from '../services/client';
import { useConnection } from '../store/connection.store';
import { useSession } from '../store/session.store';
import { startSignInAfresh, useSignIn } from '../store/sign-in.store';
import { peopleInStorage, wipePeople } from './user-storage';

function signedOutUserId(): string | undefined {
  const { ending } = useSignIn.getState();
  return ending?.reason === 'expired' ? ending.userId : undefined;
}

/** False if the server could not be asked. */
async function forgetErased(): Promise<boolean> {
  const known = new Set([signedOutUserId(), ...(await peopleInStorage())]);
  known.delete(useSession.getState().session?.user.id);
  const userIds = [...known].filter((id) => id !== undefined).slice(0, LIMITS.peoplePerPhone);
  if (userIds.length === 0) return true;

  const reply = await send(accountService.erased({ userIds }));
  if (reply.kind !== 'ok') return false;
  const erased = reply.data.userIds;
  await wipePeople(erased);
  if (erased.some((id) => id === signedOutUserId())) startSignInAfresh({ reason: 'erased' });
  return true;
}

/**
 * A 401 does not say whether its person was erased, and one who signed out first gets no 401. So
 * the phone asks about all who have left something on it: now, or once there is a network.
 */
export function forgetErasedPeople(): () => void {
  let answered = false;
  const ask = (): void => void forgetErased().then((done) => (answered ||= done));
  ask();
  return useConnection.subscribe((now, before) => {
    if (now.online && !before.online && !answered) ask();
  });
}
