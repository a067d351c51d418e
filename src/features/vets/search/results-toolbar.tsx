import { router } from 'expo-router';
import { ArrowsDownUpIcon } from 'phosphor-react-native/src/icons/ArrowsDownUp';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, OptionSheet, Row, spacing, useSheetState } from '@/ui';

import type { FilterProps } from './vet-filters';

const SORT_OPTIONS = {
  distance: { value: 'distance', label: 'Nearest', description: 'The shortest trip' },
  earliestSlot: { value: 'earliestSlot', label: 'Soonest', description: 'The earliest free time' },
} as const;

export function ResultsToolbar({ filters, onFiltersChange }: FilterProps): ReactElement {
  const sortSheet = useSheetState();
  const selectedOption = SORT_OPTIONS[filters.sort ?? 'distance'];
  return (
    <Row justify="space-between" isWrapping style={styles.toolbar}>
      <Button
        label={`${selectedOption.label} first`}
        icon={ArrowsDownUpIcon}
        variant="text"
        size="small"
        onPress={sortSheet.open}
      />
      <Button
        label="My vets"
        icon={HeartIcon}
        variant="text"
        size="small"
        onPress={() => router.navigate('/my-vets')}
      />
      <OptionSheet
        {...sortSheet.props}
        title="Sort by"
        options={Object.values(SORT_OPTIONS)}
        value={selectedOption.value}
        onChange={(sort) => onFiltersChange({ ...filters, sort })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch targets already leave space above and below their text.
  toolbar: { marginTop: -spacing.sm, marginBottom: -spacing.lg },
});
