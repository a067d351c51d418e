import { buildSlot } from '@dev/in-memory-api/routes/slots';

import { convertToDayStripItems, groupSlotsByPeriod } from './slot-days';

it.each([
  ['11:45', 'Morning'],
  ['12:00', 'Afternoon'],
  ['16:45', 'Afternoon'],
  ['17:00', 'Evening'],
])("groups a slot at %s in the clinic's zone under %s", (time, expectedLabel) => {
  const slot = buildSlot(`2027-01-13T${time}:00-05:00`);

  expect(groupSlotsByPeriod([slot], 'America/New_York')).toEqual([{ label: expectedLabel, slots: [slot] }]);
});

it('labels a closed day "Off" unless it is today', () => {
  const days = ['2027-01-12', '2027-01-13'].map((date) => ({ date, isClosed: true, slots: [] }));

  expect(convertToDayStripItems(days)).toMatchObject([{ caption: 'None' }, { caption: 'Off' }]);
});
