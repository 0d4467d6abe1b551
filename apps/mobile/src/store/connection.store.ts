import { create } from 'zustand';

interface Connection {
  /** Whether our API answered the last call. */
  online: boolean;
  socketUp: boolean;
}

export const useConnection = create<Connection>(() => ({ online: true, socketUp: false }));

export function setOnline(online: boolean): void {
  if (online !== useConnection.getState().online) useConnection.setState({ online });
}

export function setSocketUp(socketUp: boolean): void {
  useConnection.setState(socketUp ? { socketUp, online: true } : { socketUp });
}
