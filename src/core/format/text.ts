/** "Beagle · Male · 4 years". Absent parts are skipped. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
