function blankDevice() {
  return {
    apiUrl: '',
    storage: new Map<string, string>(),
    storageCharacters: Infinity,
    secrets: new Map<string, string>(),
    netInfoListeners: new Set<(state: { isConnected: boolean }) => void>(),
    netInfoConfig: {} as { reachabilityUrl?: string; reachabilityShouldRun?: () => boolean },
  };
}

/** On the global object, so that it outlives the modules when a test restarts the app. */
const holder = globalThis as { device?: ReturnType<typeof blankDevice> };
export const device = (holder.device ??= blankDevice());

export function resetDevice(apiUrl: string) {
  Object.assign(device, blankDevice(), { apiUrl });
}

export function storedCharacters() {
  return [...device.storage.values()].join('').length;
}
