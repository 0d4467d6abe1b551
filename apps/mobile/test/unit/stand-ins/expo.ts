import { device } from './device';

export { randomUUID } from 'node:crypto';

export const getItemAsync = async (key: string) => device.secrets.get(key) ?? null;
export const setItemAsync = async (key: string, value: string) =>
  void device.secrets.set(key, value);
export const deleteItemAsync = async (key: string) => void device.secrets.delete(key);

export default { expoConfig: { extra: { apiUrl: device.apiUrl } } };
