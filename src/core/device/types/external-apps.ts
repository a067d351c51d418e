import type { Position } from './location';

export interface CalendarEvent {
  title: string;
  startsAt: Date;
  endsAt: Date;
  location: string;
  notes?: string;
}

export interface CalendarAdapter {
  /**
   * Opens the system's event editor, prefilled. Android does not report whether the user saved the event.
   * Rejects on iOS 16 when the calendar permission is denied.
   */
  addEvent: (event: CalendarEvent) => Promise<void>;
}

export interface HtmlDocument {
  html: string;
  /** Includes the `.pdf` extension. */
  fileName: string;
}

export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

export interface SharingAdapter {
  /** Prints the document to an A4 PDF file and opens the share sheet. Needs no network. */
  sharePdf: (document: HtmlDocument) => Promise<void>;
  /** Downloads the file and opens the share sheet. Rejects on a network failure or a non-2xx status. */
  shareRemoteFile: (file: RemoteFile) => Promise<void>;
}

export interface LinkAdapter {
  callPhoneNumber: (phoneNumber: string) => Promise<void>;
  openDirections: (destination: Position) => Promise<void>;
}
