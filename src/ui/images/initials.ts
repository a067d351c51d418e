const TITLE_PATTERN = /^dr(\.\s*|\s+)(?=\S)/i;

/** Returns the upper-case initials of the first and last words of `name`, ignoring a leading "Dr". */
export function getInitials(name: string): string {
  const words = name.normalize('NFC').trim().replace(TITLE_PATTERN, '').split(/\s+/);
  const outerWords = [...words.slice(0, 1), ...words.slice(1).slice(-1)];
  // Array.from splits by code point, which keeps a surrogate pair whole.
  return outerWords
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
