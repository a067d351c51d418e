import type { BrowserContext } from '@playwright/test';

const IGNORED_MESSAGE_PATTERNS = [
  // Chromium logs every refused or aborted request, including those that the app handles.
  /^Failed to load resource/,
];

/** Appends each uncaught exception, console error and console warning of `context` to `messages`. */
export function collectPageErrors(context: BrowserContext, messages: string[]): void {
  context.on('weberror', (webError) => messages.push(webError.error().stack || webError.error().message));
  context.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !IGNORED_MESSAGE_PATTERNS.some((pattern) => pattern.test(message.text()))) {
      messages.push(`console.${message.type()}: ${message.text()}`);
    }
  });
}
