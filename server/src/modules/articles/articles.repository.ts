import { Injectable } from '@nestjs/common';
import { getOnlyRow, type Queryable, type Transaction } from '../../platform/database/database.js';
import { selectVetSummary } from '../vets/vets.repository.js';
import type { Article } from './articles.schemas.js';

type NewDraft = Pick<Article, 'id' | 'category' | 'title' | 'updatedAt'> & { vetId: string };

export const ARTICLE_COLUMNS = `
  articles.id, articles.category, title, cover_path, body, status, articles.published_at, updated_at,
  ${selectVetSummary('articles.vet_id')} AS vet`;

@Injectable()
export class ArticlesRepository {
  async findArticle(database: Queryable, articleId: string): Promise<Article | undefined> {
    const [article] = await database.query<Article>(`SELECT ${ARTICLE_COLUMNS} FROM articles WHERE id = $1`, [
      articleId,
    ]);
    return article;
  }

  async lockOwnArticle(
    transaction: Transaction,
    vetId: string,
    articleId: string,
  ): Promise<Article | undefined> {
    const [article] = await transaction.query<Article>(
      `SELECT ${ARTICLE_COLUMNS} FROM articles WHERE id = $1 AND vet_id = $2 FOR UPDATE`,
      [articleId, vetId],
    );
    return article;
  }

  async insertEmptyDraft(transaction: Transaction, draft: NewDraft): Promise<Article> {
    const rows = await transaction.query<Article>(
      `INSERT INTO articles (id, vet_id, category, title, updated_at, body, status)
       VALUES ($1, $2, $3, $4, $5, '', 'draft')
       RETURNING ${ARTICLE_COLUMNS}`,
      [draft.id, draft.vetId, draft.category, draft.title, draft.updatedAt],
    );
    return getOnlyRow(rows);
  }

  async updateArticle(transaction: Transaction, article: Article): Promise<void> {
    await transaction.query(
      `UPDATE articles
       SET category = $2, title = $3, cover_path = $4, body = $5, status = $6, published_at = $7, updated_at = $8
       WHERE id = $1`,
      [
        article.id,
        article.category,
        article.title,
        article.coverPath,
        article.body,
        article.status,
        article.publishedAt,
        article.updatedAt,
      ],
    );
  }

  async deleteArticle(transaction: Transaction, articleId: string): Promise<void> {
    await transaction.query('DELETE FROM articles WHERE id = $1', [articleId]);
  }

  async hideArticle(transaction: Transaction, articleId: string): Promise<void> {
    await transaction.query(
      "UPDATE articles SET status = 'hidden', status_before_hidden = status WHERE id = $1 AND status <> 'hidden'",
      [articleId],
    );
  }

  async restoreArticle(transaction: Transaction, articleId: string): Promise<void> {
    await transaction.query(
      `UPDATE articles SET status = status_before_hidden, status_before_hidden = NULL
       WHERE id = $1 AND status = 'hidden'`,
      [articleId],
    );
  }
}
