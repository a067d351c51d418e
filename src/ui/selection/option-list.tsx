import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon } from '../images/app-icon';
import { Column } from '../layout/flex';
import { ListRowContent } from '../surfaces/list-row-content';
import { spacing } from '../theme';
import { ChoiceCard } from './choice-card';
import type { Option } from './segmented-control';

export type OptionListProps<Value> = {
  options: readonly (Option<Value> & { description?: string; leading?: ReactNode })[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
};

/** A single choice among full-width rows. */
export function OptionList<Value>({ options, value, onChange }: OptionListProps<Value>): ReactElement {
  return (
    <Column role="radiogroup" gap="sm">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ChoiceCard
            key={String(option.value)}
            label={option.label}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            padding="none"
            style={styles.option}
          >
            <ListRowContent
              title={option.label}
              titleColor={isSelected ? 'primary' : 'text'}
              subtitle={option.description}
              leading={option.leading}
            />
            {isSelected && <AppIcon icon={CheckIcon} color="primary" weight="bold" />}
          </ChoiceCard>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', paddingHorizontal: spacing.lg },
});
