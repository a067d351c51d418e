import type { Browser } from '@playwright/test';

import { START_TIME } from './defaults';

export type InitialData = 'empty' | 'demo';

interface Duration {
  days?: number;
  hours?: number;
  minutes?: number;
}

/** The real server of one worker, operated through the control routes in server/test/e2e. */
export class TestServer {
  apiUrl = '';
  /** The server's clock is constant between calls of `setTime`. A browser's clock starts here and runs. */
  now = new Date(START_TIME);

  constructor(
    private readonly controlUrl: string,
    private readonly browser: Browser,
  ) {}

  async resetState(initialData: InitialData): Promise<void> {
    this.now = new Date(START_TIME);
    const response = await this.sendCommand('/reset', { initialData, now: this.now });
    this.apiUrl = await response.text();
  }

  /** Sets the clock of the server and of every open app. Runs no job. */
  async setTime(time: Date | string): Promise<void> {
    this.now = new Date(time);
    await this.sendCommand('/set-time', { now: this.now });
    await Promise.all(this.browser.contexts().map((context) => context.clock.setSystemTime(this.now)));
  }

  async advanceClock({ days = 0, hours = 0, minutes = 0 }: Duration): Promise<void> {
    const durationMinutes = (days * 24 + hours) * 60 + minutes;
    await this.setTime(new Date(this.now.getTime() + durationMinutes * 60_000));
  }

  /** Runs the jobs that production runs each minute, and resolves when they have finished. */
  async runJobs(): Promise<void> {
    await this.sendCommand('/run-jobs', {});
  }

  async getSignInCode(email: string): Promise<string> {
    const response = await this.sendCommand('/get-sign-in-code', { email });
    return response.text();
  }

  /** Returns a session token without sending a sign-in code, so no resend limit is used up. */
  async createSession(email: string): Promise<string> {
    const response = await this.sendCommand('/create-session', { email });
    return response.text();
  }

  async grantModerator(email: string): Promise<void> {
    await this.sendCommand('/grant-moderator', { email });
  }

  private async sendCommand(path: string, body: object): Promise<Response> {
    const response = await fetch(this.controlUrl + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`Control route ${path} returned ${response.status}: ${await response.text()}`);
    }
    return response;
  }
}
