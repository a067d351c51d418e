import type { BrowserContext } from '@playwright/test';

// Chromium logs every refused or aborted request, including those that the app handles.
const FAILED_REQUEST_PREFIX = 'Failed to load resource';

/** Appends each uncaught exception, console error and console warning of `context` to `messages`. */
export function collectPageErrors(context: BrowserContext, messages: string[]): void {
  context.on('weberror', (webError) => messages.push(webError.error().stack || webError.error().message));
  context.on('console', (message) => {
    const isErrorOrWarning = message.type() === 'error' || message.type() === 'warning';
    if (isErrorOrWarning && !message.text().startsWith(FAILED_REQUEST_PREFIX)) {
      messages.push(`console.${message.type()}: ${message.text()}`);
    }
  });
}
