import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'user:';
const PERSONAL_KEY = /^(?:user|queue):([^:]+)/;

/** A storage key that is wiped at sign-out, and when another person signs in. */
export function userKey(userId: string, name: string): string {
  return `${PREFIX}${userId}:${name}`;
}

const ownerOf = (key: string): string | undefined => PERSONAL_KEY.exec(key)?.[1];

async function removeKeys(isRemoved: (key: string) => boolean): Promise<void> {
  try {
    const keys = (await AsyncStorage.getAllKeys()).filter(isRemoved);
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  } catch {
    // Nobody else reads these keys, and the next sign-in tries again.
  }
}

/** Removes everything that was kept for people other than `keptUserId`, but for their queues. */
export function wipeUserStorage(keptUserId?: string): Promise<void> {
  return removeKeys((key) => key.startsWith(PREFIX) && ownerOf(key) !== keptUserId);
}

/** The ids of everyone for whom the phone holds something. */
export async function peopleInStorage(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys().catch(() => []);
  return [...new Set(keys.flatMap((key) => ownerOf(key) ?? []))];
}

/** Removes their queues too. */
export function wipePeople(userIds: string[]): Promise<void> {
  return removeKeys((key) => userIds.some((userId) => userId === ownerOf(key)));
}
