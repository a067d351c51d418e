import { formatGreeting } from './greeting';

it.each([
  [3, 'Good evening, Maya'],
  [4, 'Good morning, Maya'],
  [12, 'Good afternoon, Maya'],
  [18, 'Good evening, Maya'],
])('formats the greeting for hour %i', (hour, expectedGreeting) => {
  expect(formatGreeting('Maya Rossi', hour)).toBe(expectedGreeting);
});

it.each([
  ['Dr. Maya Rossi', 'Maya'],
  ['Drew Carter', 'Drew'],
  ['Maya', 'Maya'],
  ['Mrs Rossi', 'Mrs Rossi'],
])('shortens the name %s to %s', (fullName, expectedName) => {
  expect(formatGreeting(fullName, 9)).toBe(`Good morning, ${expectedName}`);
});
