import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import type { ReactElement } from 'react';

import { Button } from '../buttons/button';
import { EmptyState } from './empty-state';

type ErrorStateProps = {
  title?: string;
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
  variant?: 'plain' | 'compact';
};

export function ErrorState({
  title = "We couldn't load this",
  message,
  onRetry,
  isRetrying,
  variant = 'plain',
}: ErrorStateProps): ReactElement {
  const isCompact = variant === 'compact';
  return (
    <EmptyState artwork="offline" title={title} message={message} variant={variant}>
      <Button
        label="Retry"
        icon={ArrowClockwiseIcon}
        variant={isCompact ? 'soft' : 'primary'}
        size={isCompact ? 'small' : 'regular'}
        isLoading={isRetrying}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
