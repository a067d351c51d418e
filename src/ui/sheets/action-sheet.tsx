import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from '../buttons/button';
import { IconTile } from '../images/icon-tile';
import { Column } from '../layout/flex';
import { PressableScale } from '../motion/pressable-scale';
import { AppText } from '../text/app-text';
import { sizes, spacing } from '../theme';
import { Sheet, type SheetStateProps } from './sheet';

export type SheetAction = Omit<Action, 'accessibilityLabel'> & { isDestructive?: boolean };

type ActionSheetProps = SheetStateProps & { title: string; actions: readonly SheetAction[] };

/** A menu. Selecting an action calls `onClose`, then its `onPress`, which may open another sheet. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  function runAction(action: SheetAction): void {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <Column role="menu" gap="xs">
        {actions.map((action) => (
          <PressableScale
            key={action.label}
            role="menuitem"
            label={action.label}
            onPress={() => runAction(action)}
            style={styles.action}
          >
            {action.icon && (
              <IconTile icon={action.icon} tone={action.isDestructive ? 'danger' : 'primary'} />
            )}
            <AppText variant="subheading" color={action.isDestructive ? 'danger' : 'text'}>
              {action.label}
            </AppText>
          </PressableScale>
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.control },
});
