const HEADING_MARKER_PATTERN = /^##? /;
const CHARACTERS_PER_MINUTE = 1000;

export interface ArticleBlock {
  type: 'heading' | 'subheading' | 'paragraph';
  text: string;
}

/** A line that starts with "# " or "## " is a heading. Other lines form paragraphs, which blank lines end. */
export function parseArticleBody(body: string): ArticleBlock[] {
  return body
    .split(/^(##? .*)$/m)
    .flatMap(parseSegment)
    .map((block) => ({ ...block, text: block.text.trim() }))
    .filter((block) => block.text !== '');
}

function parseSegment(segment: string): ArticleBlock[] {
  if (!HEADING_MARKER_PATTERN.test(segment)) {
    return segment.split(/\n\s*\n/).map((text) => ({ type: 'paragraph', text }));
  }
  const type = segment.startsWith('##') ? 'subheading' : 'heading';
  return [{ type, text: segment.replace(HEADING_MARKER_PATTERN, '') }];
}

export function removeHeadingMarkers(body: string): string {
  return parseArticleBody(body)
    .map((block) => block.text)
    .join('\n\n');
}

/**
 * Adds a heading marker to the line that contains `cursorIndex`, or removes the marker that it has.
 * The returned cursor keeps its position in the line's text.
 */
export function toggleHeading(body: string, cursorIndex: number): { body: string; cursorIndex: number } {
  const lineStartIndex = body.slice(0, cursorIndex).lastIndexOf('\n') + 1;
  const remainder = body.slice(lineStartIndex);
  const toggledRemainder = HEADING_MARKER_PATTERN.test(remainder)
    ? remainder.replace(HEADING_MARKER_PATTERN, '')
    : `# ${remainder}`;
  return {
    body: body.slice(0, lineStartIndex) + toggledRemainder,
    cursorIndex: Math.max(lineStartIndex, cursorIndex + toggledRemainder.length - remainder.length),
  };
}

/** "4 min". It counts characters, because some scripts have no spaces between words. */
export function formatReadingTime(body: string): string {
  return `${Math.max(1, Math.ceil(body.length / CHARACTERS_PER_MINUTE))} min`;
}
