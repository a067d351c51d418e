import type { CalendarAdapter, CalendarEvent } from '@/core/device/types/external-apps';

import { downloadBlob } from './download-blob';

/** Downloads the values with which a phone would prefill its event editor. */
async function addEvent(event: CalendarEvent): Promise<void> {
  downloadBlob(new Blob([JSON.stringify(event, null, 2)]), 'calendar-event.json');
}

export const browserCalendar: CalendarAdapter = { addEvent };
