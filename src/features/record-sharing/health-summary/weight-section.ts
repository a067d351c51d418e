import { formatWeight } from '@/core/format';
import type { PetWeight } from '@/core/queries/pet-weights';
import { formatDate } from '@/core/time';
import { computeChartPoints, formatWeightChange } from '@/features/pets/weights/weight-trend';
import { colors } from '@/ui';

import { html, type Html } from './html';
import { renderSection, renderTable } from './table';

const MAX_LISTED_WEIGHT_COUNT = 5;
const CHART_WIDTH = 240;
const CHART_HEIGHT = 84;
const CHART_PADDING = 10;

/** The table lists the latest weights, and the chart shows all of them. `weights` is oldest first. */
export function renderWeightSection(weights: PetWeight[]): Html {
  const rows = weights
    .slice(-MAX_LISTED_WEIGHT_COUNT)
    .reverse()
    .map(({ measuredOn, weightKg, vetName }) => [
      formatDate(measuredOn),
      html`<strong>${formatWeight(weightKg)}</strong><small>${vetName}</small>`,
    ]);
  const content = html`<div class="columns">
    <div>${renderTable(['Date', 'Weight'], rows)}</div>
    ${renderChart(weights)}
  </div>`;
  return html`<div class="unbroken">${renderSection('Weight', content)}</div>`;
}

function renderChart(weights: PetWeight[]): Html | null {
  const firstWeight = weights.at(0);
  const lastWeight = weights.at(-1);
  if (!firstWeight || !lastWeight || weights.length === 1) return null;

  const plotHeight = CHART_HEIGHT - 2 * CHART_PADDING;
  const linePoints = computeChartPoints(weights)
    .map(({ x, y }) => `${x * CHART_WIDTH},${CHART_PADDING + (1 - y) * plotHeight}`)
    .join(' ');
  const areaPoints = `0,${CHART_HEIGHT} ${linePoints} ${CHART_WIDTH},${CHART_HEIGHT}`;
  const startText = `${formatWeight(firstWeight.weightKg)} on ${formatDate(firstWeight.measuredOn)}`;

  return html`<figure>
    <strong>${formatWeightChange(firstWeight, lastWeight)}</strong>
    <small>${weights.length} weights, starting at ${startText}</small>
    <svg viewBox="0 0 ${CHART_WIDTH} ${CHART_HEIGHT}">
      <polygon points="${areaPoints}" fill="${colors.primarySoft}" />
      <polyline points="${linePoints}" fill="none" stroke="${colors.primary}" stroke-width="1.5" />
    </svg>
  </figure>`;
}
