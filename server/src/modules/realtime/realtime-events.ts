import type { PushData } from '../../platform/push-sender.js';

/** The payload of each event. Except for 'push:message', an event only tells the app what to refetch. */
export interface RealtimeEvents {
  'account:updated': Record<string, never>;
  'answer:new': { questionId: string };
  'booking:updated': { bookingId: string };
  'notification:new': Record<string, never>;
  'push:message': { title: string; body: string; data: PushData };
  'question:updated': { questionId: string };
}
