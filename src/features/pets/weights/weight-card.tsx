import type { ReactElement, ReactNode } from 'react';

import { formatWeight } from '@/core/format';
import type { PetWeight } from '@/core/queries/pet-weights';
import { formatDate } from '@/core/time';
import { AppText, Badge, Card, Column, Row } from '@/ui';

import { WeightChart } from './weight-chart';
import { formatWeightChange } from './weight-trend';

interface WeightCardProps {
  /** Oldest first. The card renders nothing when there are none. */
  weights: PetWeight[];
  footer?: ReactNode;
}

export function WeightCard({ weights, footer }: WeightCardProps): ReactElement | null {
  const firstWeight = weights.at(0);
  const lastWeight = weights.at(-1);
  if (!firstWeight || !lastWeight) return null;
  const hasTrend = weights.length > 1;

  return (
    <Card>
      <Row gap="sm" justify="space-between" isWrapping>
        <AppText variant="heading">{formatWeight(lastWeight.weightKg)}</AppText>
        <Badge
          tone="neutral"
          label={hasTrend ? formatWeightChange(firstWeight, lastWeight) : formatDate(lastWeight.measuredOn)}
        />
      </Row>
      {hasTrend && (
        <Column gap="xs">
          <WeightChart weights={weights} />
          <Row gap="sm" justify="space-between">
            {[firstWeight, lastWeight].map(({ id, measuredOn }) => (
              <AppText key={id} variant="footnote" color="textMuted">
                {formatDate(measuredOn)}
              </AppText>
            ))}
          </Row>
        </Column>
      )}
      {footer}
    </Card>
  );
}
