import type { Href } from 'expo-router';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../buttons/icon-button';
import { Column, Row } from '../layout/flex';
import { AppText } from '../text/app-text';
import { sizes } from '../theme';
import { goBack } from './go-back';

const MAX_TITLE_SCALE = 1.5;

const BACK_BUTTONS = {
  back: { icon: CaretLeftIcon, label: 'Back' },
  close: { icon: XIcon, label: 'Close' },
};

type StackHeaderProps = {
  title?: string;
  /** The parent screen, which Back opens when there is no history. */
  fallbackHref: Href;
  /** Replaces the navigation, for a screen with steps of its own. */
  onBack?: () => void;
  variant?: keyof typeof BACK_BUTTONS;
  /** Raises the Back button, for use over a HeroScreen's picture. */
  isOverImage?: boolean;
  actions?: ReactNode;
};

export function StackHeader({
  title,
  fallbackHref,
  onBack = () => goBack(fallbackHref),
  variant = 'back',
  isOverImage = false,
  actions,
}: StackHeaderProps): ReactElement {
  return (
    <Row gap="sm">
      <IconButton
        {...BACK_BUTTONS[variant]}
        iconWeight="bold"
        variant={isOverImage ? 'raised' : 'muted'}
        onPress={onBack}
      />
      <Column flex={1}>
        {Boolean(title) && (
          <AppText
            variant="subheading"
            role="heading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {title}
          </AppText>
        )}
      </Column>
      <Row gap="sm" justify="flex-end" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { minWidth: sizes.touchTarget },
});
