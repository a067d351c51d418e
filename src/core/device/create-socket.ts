import { io } from 'socket.io-client';

import type { RealtimeSocket } from './types/network';

export function createSocket(apiUrl: string, auth: Record<string, string>): RealtimeSocket {
  // The polling transport would require sticky sessions when several server processes run.
  return io(apiUrl, { auth, transports: ['websocket'] });
}
