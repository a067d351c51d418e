import type { ReactElement } from 'react';

import { useAdapters } from '@/core/device/adapters';
import type { VetSlots } from '@/core/queries/slots';
import { formatDate } from '@/core/time';
import { DayStrip, Section, useSheetState } from '@/ui';

import { NoSlotsCard } from './no-slots-card';
import { convertToDayStripItems, hasFreeSlot } from './slot-days';
import { SlotGrid } from './slot-grid';
import type { SlotSelection } from './use-slot-selection';

interface SlotPickerProps {
  slots: VetSlots;
  selection: SlotSelection;
}

export function SlotPicker({ slots: { days, timeZone }, selection }: SlotPickerProps): ReactElement {
  const { DateTimePicker } = useAdapters();
  const calendar = useSheetState();
  const { day, startsAt, selectDate, selectSlot } = selection;

  return (
    <Section title={formatDate(day.date, 'month')} action={{ label: 'Calendar', onPress: calendar.open }}>
      <DayStrip days={convertToDayStripItems(days)} value={day.date} onChange={selectDate} />
      {hasFreeSlot(day) ? (
        <SlotGrid slots={day.slots} timeZone={timeZone} value={startsAt} onChange={selectSlot} />
      ) : (
        <NoSlotsCard day={day} days={days} onSelectDate={selectDate} />
      )}
      <DateTimePicker
        {...calendar.props}
        mode="date"
        title="Choose a day"
        initialValue={day.date}
        minimumDate={days.at(0)?.date}
        maximumDate={days.at(-1)?.date}
        onConfirm={selectDate}
      />
    </Section>
  );
}
