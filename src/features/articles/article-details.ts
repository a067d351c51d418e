import { joinDetails } from '@/core/format';
import type { Article } from '@/core/queries/articles';
import { formatDate, getCalendarDate } from '@/core/time';

import { formatReadingTime } from './article-body';

/** "13 Jan 2027 · 4 min read" */
export function formatArticleDetails({ publishedAt, body }: Article): string {
  const date = publishedAt && formatDate(getCalendarDate(publishedAt), 'medium');
  return joinDetails(date, `${formatReadingTime(body)} read`);
}
