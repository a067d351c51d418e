import { buildArticle } from '@dev/in-memory-api/routes/articles';

import { filterArticles } from './article-search';

const ARTICLE = buildArticle({
  category: 'nutrition',
  title: 'Is pâté safe?',
  body: "Don't feed it to cats.",
});

it.each([
  { category: 'nutrition' },
  { search: 'PATE' },
  { search: 'cats,  saf' },
  { search: 'don’t' },
  { category: 'nutrition', search: 'cats' },
] as const)('keeps the article for %j', (filters) => {
  expect(filterArticles([ARTICLE], filters)).toEqual([ARTICLE]);
});

it.each([
  { category: 'grooming' },
  { search: 'cats dogs' },
  { category: 'grooming', search: 'cats' },
] as const)('omits the article for %j', (filters) => {
  expect(filterArticles([ARTICLE], filters)).toEqual([]);
});
