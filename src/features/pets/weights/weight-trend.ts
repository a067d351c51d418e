import { formatCount, formatWeight } from '@/core/format';
import type { PetWeight } from '@/core/queries/pet-weights';
import { countDaysBetween } from '@/core/time';

/** The vertical axis spans at least this fraction of the highest weight, so that noise does not look steep. */
const MIN_RANGE_FRACTION = 0.05;
const DAYS_PER_YEAR = 365.25;
const DAYS_PER_MONTH = DAYS_PER_YEAR / 12;

type DatedWeight = Pick<PetWeight, 'measuredOn' | 'weightKg'>;

/** Both coordinates run from 0 to 1: `x` from the earliest date to the latest, `y` from light to heavy. */
interface ChartPoint {
  x: number;
  y: number;
}

/** `weights` has at least two different dates. */
export function computeChartPoints(weights: DatedWeight[]): ChartPoint[] {
  const timesMs = weights.map(({ measuredOn }) => Date.parse(measuredOn));
  const startMs = Math.min(...timesMs);
  const durationMs = Math.max(...timesMs) - startMs;

  const weightsKg = weights.map(({ weightKg }) => weightKg);
  const minKg = Math.min(...weightsKg);
  const maxKg = Math.max(...weightsKg);
  const middleKg = (minKg + maxKg) / 2;
  const rangeKg = Math.max(maxKg - minKg, maxKg * MIN_RANGE_FRACTION);

  return weights.map(({ measuredOn, weightKg }) => ({
    x: (Date.parse(measuredOn) - startMs) / durationMs,
    y: 0.5 + (weightKg - middleKg) / rangeKg,
  }));
}

/** "+1.2 kg in 6 months". */
export function formatWeightChange(first: DatedWeight, last: DatedWeight): string {
  const period = formatPeriod(countDaysBetween(first.measuredOn, last.measuredOn));
  return `${formatWeightDifference(first, last)} in ${period}`;
}

/** "+1.2 kg", "−100 g" or "No change". */
export function formatWeightDifference(first: DatedWeight, last: DatedWeight): string {
  const differenceKg = last.weightKg - first.weightKg;
  if (differenceKg === 0) return 'No change';
  return `${differenceKg > 0 ? '+' : '−'}${formatWeight(Math.abs(differenceKg))}`;
}

function formatPeriod(dayCount: number): string {
  if (dayCount < 2 * DAYS_PER_MONTH) return formatCount(dayCount, 'day');
  if (dayCount < 2 * DAYS_PER_YEAR) return formatCount(Math.round(dayCount / DAYS_PER_MONTH), 'month');
  return formatCount(Math.round(dayCount / DAYS_PER_YEAR), 'year');
}
