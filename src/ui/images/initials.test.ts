import { getInitials } from './initials';

it.each([
  ['Maya Rossi', 'MR'],
  ['Dr Amara Okafor', 'AO'],
  ['dr. tomas lind', 'TL'],
  ['Drew Parker', 'DP'],
  ['  Ana  de la Cruz ', 'AC'],
  ['Priya', 'P'],
  ['Dr', 'D'],
  ['e\u0301mile Zola', 'ÉZ'],
  ['𠮷田 花', '𠮷花'],
  ['', ''],
])('getInitials(%j) returns %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
