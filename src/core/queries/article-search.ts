import type { Schemas } from '@/core/api';

export interface ArticleFilters {
  category?: Schemas['Category'];
  search?: string;
}

/** Approximates the server's filters for cached articles: each word of `search` must occur in the text. */
export function filterArticles(
  articles: Schemas['Article'][],
  { category, search = '' }: ArticleFilters,
): Schemas['Article'][] {
  const words = normalizeText(search)
    .split(/[\s,.?!]+/)
    .filter(Boolean);
  return articles
    .filter((article) => category === undefined || article.category === category)
    .filter((article) => words.length === 0 || containsAllWords(article, words));
}

function containsAllWords({ title, body }: Schemas['Article'], words: string[]): boolean {
  const text = normalizeText(`${title} ${body}`);
  return words.every((word) => text.includes(word));
}

/** Removes the differences in case, accents and apostrophes. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}
