import { device, storedCharacters } from './device';

export default {
  getItem: async (key: string) => device.storage.get(key) ?? null,
  async setItem(key: string, value: string) {
    const after = storedCharacters() - (device.storage.get(key)?.length ?? 0) + value.length;
    if (after > device.storageCharacters) throw new Error('database or disk is full');
    device.storage.set(key, value);
  },
  removeItem: async (key: string) => void device.storage.delete(key),
  getAllKeys: async () => [...device.storage.keys()],
  multiRemove: async (keys: string[]) => keys.forEach((key) => device.storage.delete(key)),
};
