import { readFile } from 'node:fs/promises';
import type { Category } from '../../src/modules/articles/articles.schemas.js';
import { getDemoId } from './demo-id.js';
import type { DemoSeeder } from './demo-seeder.js';

interface DemoArticle {
  /** The body is in ./article-bodies/<key>.txt. */
  key: string;
  vetKey: string;
  category: Category;
  title: string;
  isDraft?: boolean;
}

const DAYS_BETWEEN_ARTICLES = 4;

/** Newest first. */
const ARTICLES: DemoArticle[] = [
  {
    key: 'changing-food',
    vetKey: 'amara',
    category: 'nutrition',
    title: 'Changing food without upsetting a stomach',
  },
  {
    key: 'first-aid-kit',
    vetKey: 'jonas',
    category: 'first_aid',
    title: 'What belongs in a pet first aid kit',
  },
  { key: 'kitten-first-year', vetKey: 'priya', category: 'vaccination', title: "Your kitten's first year" },
  { key: 'calm-walks', vetKey: 'helen', category: 'behaviour', title: 'Calm walks in five steps' },
  {
    key: 'fireworks',
    vetKey: 'amara',
    category: 'behaviour',
    title: 'Getting ready for fireworks night',
    isDraft: true,
  },
  { key: 'bathing', vetKey: 'tomas', category: 'grooming', title: 'How often does a dog need a bath?' },
  { key: 'dental-disease', vetKey: 'amara', category: 'diseases', title: 'Bad breath is not normal' },
  {
    key: 'arthritis',
    vetKey: 'maximilian',
    category: 'diseases',
    title:
      'Slowing down or hurting? How to recognise arthritis in older dogs and cats, and what you can change at home this week',
  },
  { key: 'heatstroke', vetKey: 'amara', category: 'first_aid', title: 'Heatstroke: cool first, then travel' },
  {
    key: 'raw-feeding',
    vetKey: 'gareth',
    category: 'nutrition',
    title: 'Raw feeding: the risks to weigh up',
  },
];

export async function seedArticles(seeder: DemoSeeder): Promise<void> {
  for (const [index, article] of ARTICLES.entries()) {
    const updatedAt = seeder.getInstant(-1 - index * DAYS_BETWEEN_ARTICLES, '12:30');
    const body = await readFile(new URL(`article-bodies/${article.key}.txt`, import.meta.url), 'utf8');
    await seeder.insertRow('articles', {
      id: getDemoId(`article-${article.key}`),
      vet_id: getDemoId(article.vetKey),
      category: article.category,
      title: article.title,
      body: body.trim(),
      status: article.isDraft ? 'draft' : 'published',
      published_at: article.isDraft ? null : updatedAt,
      updated_at: updatedAt,
    });
  }
}
