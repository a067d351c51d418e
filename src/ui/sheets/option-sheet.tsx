import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon } from '../images/app-icon';
import { Column } from '../layout/flex';
import { ChoiceCard } from '../selection/choice-card';
import type { Option } from '../selection/segmented-control';
import { ListRowContent } from '../surfaces/list-row-content';
import { spacing } from '../theme';
import { Sheet, type SheetStateProps } from './sheet';

export type SheetOption<Value> = Option<Value> & { description?: string; leading?: ReactNode };

type OptionSheetProps<Value> = SheetStateProps & {
  title: string;
  options: readonly SheetOption<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
};

/** A single choice. Selecting an option calls `onClose`, then `onChange`. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(option: Option<Value>): void {
    sheetProps.onClose();
    onChange(option.value);
  }

  return (
    <Sheet {...sheetProps}>
      <Column role="radiogroup" gap="sm">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <ChoiceCard
              key={String(option.value)}
              label={option.label}
              isSelected={isSelected}
              onPress={() => selectOption(option)}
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
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', paddingHorizontal: spacing.lg },
});
