import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column, Row } from '../layout/flex';
import { AppText } from '../text/app-text';

// `actions` move under the title when they would leave it less than this width.
const MIN_TITLE_WIDTH = 128;
// The header does not scroll, so its text grows less than the content's.
const MAX_TEXT_SCALE = 1.25;
// A longer title would wrap at the full size.
const MAX_FULL_SIZE_TITLE_LENGTH = 19;

type TabHeaderProps = {
  title: string;
  /** Text, or a control such as a location picker. */
  subtitle?: ReactNode;
  /** An avatar before the title, which makes the title smaller. */
  leading?: ReactNode;
  actions?: ReactNode;
};

export function TabHeader({ title, subtitle, leading, actions }: TabHeaderProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="md" isWrapping>
      {leading}
      <Column
        style={{
          flexGrow: 1,
          flexShrink: 1,
          flexBasis: MIN_TITLE_WIDTH * Math.min(fontScale, MAX_TEXT_SCALE),
        }}
      >
        <AppText
          variant={leading || title.length > MAX_FULL_SIZE_TITLE_LENGTH ? 'titleSmall' : 'title'}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {title}
        </AppText>
        {typeof subtitle === 'string' ? (
          <AppText color="textMuted" numberOfLines={2} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </Column>
      {Boolean(actions) && <Row gap="sm">{actions}</Row>}
    </Row>
  );
}
