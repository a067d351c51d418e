export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The only source of the current time. SQL receives it as a parameter and never calls now(). */
export abstract class Clock {
  abstract now(): Date;
}

export class SystemClock implements Clock {
  now(): Date {
    return new Date();
  }
}

export function addMilliseconds(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}
