/** "Beagle · Male · 4 years". Absent parts are skipped. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Replaces each run of spaces and line breaks with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}
