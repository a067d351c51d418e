import { format } from 'node:util';

const consoleMessages: string[] = [];

function recordMessage(...parts: unknown[]) {
  consoleMessages.push(format(...parts));
}

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
});

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`The test logged console errors or warnings:\n\n${[...new Set(messages)].join('\n\n')}`);
  }
});
