import { StyleSheet } from 'react-native';

import { colors, sizes } from '../theme';

export const selectionStyles = StyleSheet.create({
  option: { borderWidth: sizes.border, borderColor: colors.border, backgroundColor: colors.background },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
});
