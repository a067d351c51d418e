import { screen, userEvent } from '@testing-library/react-native';

import { flushRequests } from './render-app';

/** Presses the button, and completes the requests that the press starts. */
export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await flushRequests();
}
