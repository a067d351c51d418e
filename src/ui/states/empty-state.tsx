import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type Action } from '../buttons/button';
import { Artwork } from '../images/artwork';
import type { ArtworkName } from '../images/artwork-sources';
import { Column } from '../layout/flex';
import { useIsShortWindow } from '../layout/use-is-short-window';
import { Card } from '../surfaces/card';
import { AppText } from '../text/app-text';
import { spacing } from '../theme';

const COMPACT_ARTWORK_WIDTH = 132;
const MIN_ACTION_WIDTH = 168;

type EmptyStateProps = {
  artwork: ArtworkName;
  title: string;
  message: string;
  action?: Action;
  /** `card` has a border and a full-width action. `compact` is a smaller card, for one section of a screen. */
  variant?: 'plain' | 'card' | 'compact';
  /** Further actions. */
  children?: ReactNode;
};

export function EmptyState({
  artwork,
  title,
  message,
  action,
  variant = 'plain',
  children,
}: EmptyStateProps): ReactElement {
  const isCompact = variant === 'compact';
  // In a short window, full-size artwork would push the action below the viewport.
  const isShortWindow = useIsShortWindow();
  const content = (
    <>
      <Column gap="xs" align="center">
        <Artwork name={artwork} width={isCompact || isShortWindow ? COMPACT_ARTWORK_WIDTH : undefined} />
        <AppText
          variant={isCompact ? 'subheading' : 'heading'}
          role="heading"
          align="center"
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText variant={isCompact ? 'bodySmall' : 'body'} color="textMuted" align="center">
          {message}
        </AppText>
      </Column>
      {Boolean(action ?? children) && (
        <Column gap="sm" style={styles.actions}>
          {action && (
            <Button
              {...action}
              variant={isCompact ? 'soft' : 'primary'}
              size={isCompact ? 'small' : 'regular'}
            />
          )}
          {children}
        </Column>
      )}
    </>
  );
  if (variant === 'plain') {
    return (
      <Column gap="lg" align="center" style={!isShortWindow && styles.plain}>
        {content}
      </Column>
    );
  }
  return <Card padding={isCompact ? 'lg' : 'xl'}>{content}</Card>;
}

const styles = StyleSheet.create({
  plain: { paddingHorizontal: spacing.md, paddingVertical: spacing.xxxl },
  title: { marginTop: spacing.sm },
  actions: { minWidth: MIN_ACTION_WIDTH, maxWidth: '100%' },
});
