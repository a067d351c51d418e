import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { Column } from '../layout/flex';
import { useMeasuredHeight } from '../layout/use-measured-height';
import { useScreenInsets } from '../layout/use-screen-insets';
import { colors, spacing } from '../theme';
import { ScreenFooter } from './screen-footer';
import { ScreenFrame, type ScreenSlots } from './screen-frame';
import { useContentPadding } from './use-content-padding';

// The distance kept between the caret and the footer, so that the field's error stays visible.
const CARET_CLEARANCE = 48;

type FormContentProps = Pick<ScreenSlots, 'footer'> & {
  /** Full-width content that extends under the status bar. It replaces `header` and `banner`. */
  hero?: ReactNode;
  children: ReactNode;
};

export function FormScreen({
  header,
  banner,
  ...contentProps
}: ScreenSlots & FormContentProps): ReactElement {
  if (contentProps.hero) {
    return (
      <View style={styles.screen}>
        <FormContent {...contentProps} />
      </View>
    );
  }
  return (
    <ScreenFrame header={header} banner={banner}>
      <FormContent {...contentProps} />
    </ScreenFrame>
  );
}

function FormContent({ hero, footer, children }: FormContentProps): ReactElement {
  const insets = useScreenInsets();
  const contentPadding = useContentPadding({ hasFooter: Boolean(footer) });
  const [footerHeight, handleFooterLayout] = useMeasuredHeight();
  return (
    <>
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        bottomOffset={footerHeight + CARET_CLEARANCE}
      >
        {hero}
        <Column gap="lg" style={[contentPadding, Boolean(hero) && styles.underHero]}>
          {children}
        </Column>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom - spacing.md }} onLayout={handleFooterLayout}>
        <ScreenFooter>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  underHero: { paddingTop: spacing.xxl },
});
