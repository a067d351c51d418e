import type { RealtimeSocket } from '@/core/device/types/network';

export class FakeSocket implements RealtimeSocket {
  private listeners: { event: string; listener: (payload: unknown) => void }[] = [];

  on(event: string, listener: (payload: unknown) => void) {
    this.listeners.push({ event, listener });
  }

  connect() {}

  disconnect() {
    this.listeners = [];
  }

  /** Delivers an event as if the server had emitted it. */
  receiveEvent(event: string, payload?: unknown) {
    this.listeners.filter((entry) => entry.event === event).forEach((entry) => entry.listener(payload));
  }
}
