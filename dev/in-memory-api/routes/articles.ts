import { randomUUID } from 'expo-crypto';

import type { Schemas } from '@/core/api';
import type { Article } from '@/core/queries/articles';

import { deleteRecordById, insertRecordOnce } from '../record-writes';
import { getRecordById } from '../route-error';
import type { Router } from '../route-types';

export function buildVetSummary(overrides: Partial<Schemas['VetSummary']> = {}): Schemas['VetSummary'] {
  return {
    id: randomUUID(),
    name: 'Dr Tomas Lind',
    specialty: 'dermatology',
    clinicName: 'Clifton Skin Clinic',
    photoPath: null,
    isVerified: true,
    ...overrides,
  };
}

export function buildArticle(overrides: Partial<Article> = {}): Article {
  return {
    id: randomUUID(),
    vet: buildVetSummary(),
    category: 'nutrition',
    title: 'Changing food safely',
    coverPath: null,
    body: '# Take a week\nMix the new food into the old.',
    status: 'published',
    publishedAt: '2027-01-10T09:00:00.000Z',
    updatedAt: '2027-01-10T09:00:00.000Z',
    ...overrides,
  };
}

export function filterPosts<Post extends Pick<Article, 'category' | 'title' | 'body'>>(
  posts: Post[],
  { category, search = '' }: { category?: string; search?: string },
): Post[] {
  return posts
    .filter((post) => category === undefined || post.category === category)
    .filter((post) => `${post.title} ${post.body}`.toLowerCase().includes(search.toLowerCase()));
}

export function registerArticleRoutes(router: Router): Article[] {
  const articles: Article[] = [];
  const listPublished = (): Article[] => articles.filter((article) => article.status === 'published');

  router.get('/articles', ({ query }) => ({ items: filterPosts(listPublished(), query), nextCursor: null }));
  router.get('/vets/{id}/articles', ({ params }) => ({
    items: listPublished().filter((article) => article.vet.id === params.id),
    nextCursor: null,
  }));
  router.get('/me/articles', ({ account }) => ({
    items: articles.filter((article) => article.vet.id === account.id),
    nextCursor: null,
  }));
  router.post('/articles', ({ account: { id, name }, body }) => {
    const article = insertRecordOnce(articles, buildArticle({ ...body, vet: buildVetSummary({ id, name }) }));
    // As on the server, a repeated id updates the stored article.
    return Object.assign(article, body);
  });
  router.get('/articles/{id}', ({ params }) => getRecordById(articles, params.id));
  router.patch('/articles/{id}', ({ params, body }) =>
    Object.assign(getRecordById(articles, params.id), body, { updatedAt: new Date().toISOString() }),
  );
  router.delete('/articles/{id}', ({ params }) => deleteRecordById(articles, params.id));

  return articles;
}
