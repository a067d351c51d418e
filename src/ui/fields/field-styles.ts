import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme';

export const fieldStyles = StyleSheet.create({
  frame: {
    minHeight: sizes.control,
    paddingLeft: spacing.lg,
    paddingRight: spacing.lg,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  withClearButton: { paddingRight: spacing.xs },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  disabled: { backgroundColor: colors.surfaceMuted },
});
