import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../images/app-icon';
import { PressableScale } from '../motion/pressable-scale';
import { colors, radii, sizes } from '../theme';

type CheckboxProps = {
  /** The accessible name. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
};

export function Checkbox({ label, isChecked, onChange, isDisabled = false }: CheckboxProps): ReactElement {
  return (
    <PressableScale
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      hasSelectionHaptic
      style={styles.pressable}
    >
      <View style={[styles.circle, isDisabled && styles.disabled, isChecked && styles.checked]}>
        {isChecked && <AppIcon icon={CheckIcon} size="sm" color="onPrimary" weight="bold" />}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  pressable: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  circle: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.iconMuted,
  },
  disabled: { borderColor: colors.inputBorder, backgroundColor: colors.surfaceMuted },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
});
