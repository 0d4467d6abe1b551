import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueueStorage } from './types';

/** Android can write a longer value than it can read back: about 2 MB, at up to 3 bytes a character. */
const MOST_CHARACTERS = 600_000;

/** The key is not a `userKey`, so a queue outlives a sign-out. */
export function queueStorage(userId: string, makeRoom: () => Promise<void>): QueueStorage {
  const key = `queue:${userId}`;
  return {
    read: () => AsyncStorage.getItem(key),
    async write(text) {
      if (text.length > MOST_CHARACTERS) throw new Error('The queue is full.');
      try {
        await AsyncStorage.setItem(key, text);
      } catch {
        await makeRoom();
        await AsyncStorage.setItem(key, text);
      }
    },
  };
}
