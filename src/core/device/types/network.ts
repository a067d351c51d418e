export type Unsubscribe = () => void;

export interface NetworkAdapter {
  /** Calls `listener` with the current connectivity, then on each change. */
  subscribeToConnectivity: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

/** The subset of a Socket.IO client socket that the app uses. */
export interface RealtimeSocket {
  on(event: string, listener: (payload: unknown) => void): void;
  connect(): void;
  disconnect(): void;
}
