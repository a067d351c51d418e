import { expect, it } from 'vitest';
import { getPublicOwnerName } from './public-name.js';

it.each([
  ['Maya Rossi', 'Maya'],
  ['Maya', 'Maya'],
  ['Dr. Maya Rossi', 'Maya'],
  ['Drew Lee Carter', 'Drew'],
  ['Mrs Rossi', 'Mrs R.'],
  [null, 'Former user'],
])('shows the owner name %j as %j', (name, expectedName) => {
  expect(getPublicOwnerName(name)).toBe(expectedName);
});
