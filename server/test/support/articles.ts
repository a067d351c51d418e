import { type ApiClient, getSuccessBody } from './api-client.js';

export function postArticle(vet: ApiClient, fields: object = {}) {
  return vet.post('/articles', {
    title: 'Changing food safely',
    category: 'nutrition',
    body: '# Take a week\nMix the new food into the old.',
    status: 'published',
    ...fields,
  });
}

/** The article is published unless `fields` has another status. */
export function createTestArticle(vet: ApiClient, fields: object = {}) {
  return getSuccessBody(postArticle(vet, fields));
}

export async function listArticleIds(client: ApiClient, path = '/articles'): Promise<string[]> {
  const { items } = await getSuccessBody(client.get(path));
  return items.map((article: { id: string }) => article.id);
}
