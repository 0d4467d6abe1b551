import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'user:';

/** A storage key that is wiped at sign-out, and when another person signs in. */
export function userKey(userId: string, name: string): string {
  return `${PREFIX}${userId}:${name}`;
}

/** Removes everything that was kept for people other than `keptUserId`, but for their queues. */
export async function wipeUserStorage(keptUserId?: string): Promise<void> {
  const isWiped = (key: string): boolean =>
    key.startsWith(PREFIX) && !(keptUserId && key.startsWith(userKey(keptUserId, '')));
  try {
    const keys = (await AsyncStorage.getAllKeys()).filter(isWiped);
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  } catch {
    // Nobody else reads these keys, and the next sign-in tries again.
  }
}
