import { router } from 'expo-router';
import { PillIcon } from 'phosphor-react-native/src/icons/Pill';
import type { ReactElement } from 'react';

import { joinDetails } from '@/core/format';
import { type DoseLog, useDoseLogPrefetch, useTodaysDoses } from '@/core/queries/doses';
import { getCalendarDate, useNow } from '@/core/time';
import { Banner, ListRow, RowGroup, Section } from '@/ui';

import { DoseChecklist } from './doses/dose-checklist';
import { formatCourseTitle } from './doses/dose-format';

const TITLE = "Today's doses";

/** Renders nothing on a day without doses. */
export function TodaysDosesSection(): ReactElement | null {
  const { data, dataUpdatedAt, isError, refetch } = useTodaysDoses();
  const courses = data ?? [];
  const now = useNow();
  useDoseLogPrefetch(courses.map((course) => course.prescriptionId));

  // The checked doses of an earlier day would suggest that today's have been given.
  const isOutdated = courses.length > 0 && getCalendarDate(new Date(dataUpdatedAt)) < getCalendarDate(now);
  if (isError && (data === undefined || isOutdated)) {
    return (
      <Section title={TITLE}>
        <Banner
          tone="warning"
          message="We couldn't check today's doses."
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
        {isOutdated && <DoseLogLinks courses={courses} />}
      </Section>
    );
  }
  return courses.length > 0 ? <DoseChecklist title={TITLE} courses={courses} now={now} /> : null;
}

function DoseLogLinks({ courses }: { courses: DoseLog[] }): ReactElement {
  return (
    <RowGroup>
      {courses.map((course) => (
        <ListRow
          key={course.prescriptionId}
          icon={PillIcon}
          title={formatCourseTitle(course)}
          subtitle={joinDetails(course.petName, 'Open the dose log')}
          onPress={() => router.navigate(`/doses/${course.prescriptionId}`)}
        />
      ))}
    </RowGroup>
  );
}
