import { deviceLocale } from './locale';

const GRAMS_PER_KG = 1000;
const METRES_PER_KM = 1000;
const DISTANCE_STEP_METRES = 50;
const NO_BREAK_SPACE = '\u00a0';
const WEIGHT_PATTERN = /^(\d+([.,]\d*)?|[.,]\d+)\s*(kg)?$/i;

const weightFormat = new Intl.NumberFormat(deviceLocale, { maximumFractionDigits: 3 });
const distanceFormat = new Intl.NumberFormat(deviceLocale, { maximumFractionDigits: 1 });

/** "12.4 kg"; "35 g" below one kilogram. */
export function formatWeight(weightKg: number): string {
  const weightGrams = Math.round(weightKg * GRAMS_PER_KG);
  return Math.abs(weightGrams) < GRAMS_PER_KG ? `${weightGrams} g` : `${weightFormat.format(weightKg)} kg`;
}

/** Parses kilograms with a decimal point or comma, to gram precision. Returns null unless the result is positive. */
export function parseWeight(text: string): number | null {
  const trimmedText = text.trim();
  if (!WEIGHT_PATTERN.test(trimmedText)) return null;
  const weightGrams = Math.round(Number.parseFloat(trimmedText.replace(',', '.')) * GRAMS_PER_KG);
  return weightGrams > 0 ? weightGrams / GRAMS_PER_KG : null;
}

/** "350 m", "1.2 km", "24 km". */
export function formatDistance(distanceKm: number): string {
  const stepCount = Math.max(1, Math.round((distanceKm * METRES_PER_KM) / DISTANCE_STEP_METRES));
  const distanceMetres = stepCount * DISTANCE_STEP_METRES;
  if (distanceMetres < METRES_PER_KM) return `${distanceMetres}${NO_BREAK_SPACE}m`;
  return `${distanceFormat.format(distanceKm < 10 ? distanceKm : Math.round(distanceKm))}${NO_BREAK_SPACE}km`;
}
