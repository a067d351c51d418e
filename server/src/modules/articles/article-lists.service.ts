import { Injectable } from '@nestjs/common';
import { Database } from '../../platform/database/database.js';
import { createPage, type InstantCursor, type Page } from '../../platform/paging.js';
import { ArticleListsRepository, type PublishedArticle } from './article-lists.repository.js';
import type { Article, ArticleQuery } from './articles.schemas.js';

@Injectable()
export class ArticleListsService {
  constructor(
    private readonly database: Database,
    private readonly repository: ArticleListsRepository,
  ) {}

  async listArticles(viewerId: string, query: ArticleQuery): Promise<Page<Article>> {
    return createPublishedPage(await this.repository.listPublished(this.database, viewerId, query));
  }

  async listVetArticles(viewerId: string, vetId: string, cursor: InstantCursor): Promise<Page<Article>> {
    return createPublishedPage(
      await this.repository.listPublishedByVet(this.database, viewerId, vetId, cursor),
    );
  }

  async listOwnArticles(vetId: string, cursor: InstantCursor): Promise<Page<Article>> {
    const articles = await this.repository.listOwn(this.database, vetId, cursor);
    return createPage(articles, (article) => [article.updatedAt, article.id]);
  }
}

function createPublishedPage(articles: PublishedArticle[]): Page<Article> {
  return createPage(articles, (article) => [article.publishedAt, article.id]);
}
