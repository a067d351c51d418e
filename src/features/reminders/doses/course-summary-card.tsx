import type { ReactElement } from 'react';

import { joinDetails } from '@/core/format';
import type { DoseLog } from '@/core/queries/doses';
import { AppText, Column, Divider, FocusCard, Grid } from '@/ui';

import { countPastDoses, formatCourseDates, formatCourseTitle, formatLogStart } from './dose-format';

export function CourseSummaryCard({ log }: { log: DoseLog }): ReactElement {
  const logStart = formatLogStart(log);
  return (
    <FocusCard>
      <Column gap="xxs">
        <AppText variant="titleSmall" color="onPrimary" role="heading">
          {formatCourseTitle(log)}
        </AppText>
        <AppText color="onPrimaryMuted">{joinDetails(log.petName, formatCourseDates(log))}</AppText>
      </Column>
      <Divider color="onPrimarySurface" />
      <Grid columnCount={3}>
        {countPastDoses(log).map(({ label, count }) => (
          <Column key={label} accessible>
            <AppText variant="headingLarge" color="onPrimary">
              {count}
            </AppText>
            <AppText variant="caption" color="onPrimaryMuted">
              {label}
            </AppText>
          </Column>
        ))}
      </Grid>
      {logStart !== null && (
        <AppText variant="caption" color="onPrimaryMuted">
          Counted {logStart}
        </AppText>
      )}
    </FocusCard>
  );
}
