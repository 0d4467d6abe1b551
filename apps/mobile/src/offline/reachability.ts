import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { API_URL } from '../services/api-url';
import { send } from '../services/client';
import { serverService } from '../services/server.service';
import { useConnection } from '../store/connection.store';
import { backoffMs } from './queue/backoff';

/** A link that fails again sooner than this has not recovered, so the backoff keeps growing. */
const STEADY_MS = 30_000;

let probing: Promise<boolean> | null = null;

export function isOnline(): boolean {
  return useConnection.getState().online;
}

/** Asks our API whether it is up. Like any call, this sets whether we count as online. */
export function probe(): Promise<boolean> {
  probing ??= send(serverService.health())
    .then(({ kind }) => kind === 'ok')
    .finally(() => (probing = null));
  return probing;
}

function probeWhileOffline(): () => void {
  let failures = 0;
  let onlineSince = 0;
  let stopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const probeLater = (): void => {
    clearTimeout(timer);
    if (stopped || isOnline()) return;
    timer = setTimeout(() => void probe().then(probeLater), backoffMs(failures++));
  };
  const unsubscribe = useConnection.subscribe((now, before) => {
    if (now.online === before.online) return;
    if (now.online) onlineSince = Date.now();
    else if (Date.now() - onlineSince > STEADY_MS) failures = 0;
    probeLater();
  });
  return () => {
    stopped = true;
    unsubscribe();
    clearTimeout(timer);
  };
}

/** What the phone says of its network is only a reason to ask the API. */
export function watchReachability(): () => void {
  NetInfo.configure({ reachabilityUrl: `${API_URL}/health`, reachabilityShouldRun: () => false });
  const stopHints = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== isOnline()) void probe();
  });
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active' && !isOnline()) void probe();
  });
  const stopProbing = probeWhileOffline();
  return () => {
    stopHints();
    appState.remove();
    stopProbing();
  };
}
