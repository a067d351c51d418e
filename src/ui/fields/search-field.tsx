import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../buttons/icon-button';
import { AppIcon } from '../images/app-icon';
import { Row } from '../layout/flex';
import { colors, radii, shadows, sizes, spacing } from '../theme';
import { Input } from './input';
import type { InputProps } from './text-input-context';

type SearchFieldProps = InputProps & {
  /** Also the accessible name. */
  placeholder: string;
  /** `raised` is for use over a map. */
  variant?: 'muted' | 'raised';
};

export function SearchField({ variant = 'muted', ...inputProps }: SearchFieldProps): ReactElement {
  return (
    <Row gap="md" style={[styles.frame, styles[variant]]}>
      <AppIcon icon={MagnifyingGlassIcon} color="textMuted" />
      <Input
        role="searchbox"
        aria-label={inputProps.placeholder}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={XCircleIcon}
          label="Clear search"
          variant="plain"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.searchField,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
  },
  muted: { backgroundColor: colors.surfaceMuted },
  raised: { backgroundColor: colors.background, boxShadow: shadows.floating },
});
