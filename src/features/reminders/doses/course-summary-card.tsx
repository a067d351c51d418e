import type { ReactElement } from 'react';

import { joinDetails } from '@/core/format';
import type { DoseLog } from '@/core/queries/doses';
import { AppText, Column, Divider, FocusCard, Row } from '@/ui';

import { countPastDoses, formatCourseDates, formatCourseTitle } from './dose-format';

export function CourseSummaryCard({ log }: { log: DoseLog }): ReactElement {
  return (
    <FocusCard>
      <Column gap="xxs">
        <AppText variant="titleSmall" color="onPrimary" role="heading">
          {formatCourseTitle(log)}
        </AppText>
        <AppText color="onPrimaryMuted">{joinDetails(log.petName, formatCourseDates(log))}</AppText>
      </Column>
      <Divider color="onPrimarySurface" />
      <Row>
        {countPastDoses(log).map(({ label, count }) => (
          <Column key={label} flex={1} accessible>
            <AppText variant="headingLarge" color="onPrimary">
              {count}
            </AppText>
            <AppText variant="caption" color="onPrimaryMuted">
              {label}
            </AppText>
          </Column>
        ))}
      </Row>
    </FocusCard>
  );
}
