import { addMilliseconds, type Clock } from '../src/platform/clock.js';

export class FakeClock implements Clock {
  constructor(private currentTime: Date) {}

  now(): Date {
    return this.currentTime;
  }

  setTime(time: Date | string): void {
    this.currentTime = new Date(time);
  }

  advanceTime(durationMs: number): void {
    this.currentTime = addMilliseconds(this.currentTime, durationMs);
  }
}
