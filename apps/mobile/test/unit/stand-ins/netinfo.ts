import { device } from './device';

export default {
  configure: (config: typeof device.netInfoConfig) => void (device.netInfoConfig = config),
  addEventListener(listener: (state: { isConnected: boolean }) => void) {
    device.netInfoListeners.add(listener);
    return () => device.netInfoListeners.delete(listener);
  },
};
