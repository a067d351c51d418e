import { Controller, Get, Query } from '@nestjs/common';
import { Access, CurrentAccount } from '../../platform/http/access.js';
import { IdParam } from '../../platform/http/id-param.js';
import { JsonResponse } from '../../platform/http/responses.js';
import { type Page, type PageQuery, pageQuerySchema } from '../../platform/paging.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { ArticleListsService } from './article-lists.service.js';
import {
  type Article,
  articlePageSchema,
  type ArticleQuery,
  articleQuerySchema,
} from './articles.schemas.js';

/** List items include the body, so the app can show every listed article offline. */
@Controller()
export class ArticleListsController {
  constructor(private readonly lists: ArticleListsService) {}

  @Get('articles')
  @JsonResponse(articlePageSchema)
  listArticles(
    @CurrentAccount() viewer: Account,
    @Query({ schema: articleQuerySchema }) query: ArticleQuery,
  ): Promise<Page<Article>> {
    return this.lists.listArticles(viewer.id, query);
  }

  @Get('vets/:id/articles')
  @JsonResponse(articlePageSchema)
  listVetArticles(
    @CurrentAccount() viewer: Account,
    @IdParam() vetId: string,
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<Page<Article>> {
    return this.lists.listVetArticles(viewer.id, vetId, cursor);
  }

  @Get('me/articles')
  @Access('vet')
  @JsonResponse(articlePageSchema)
  listOwnArticles(
    @CurrentAccount() vet: Account,
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<Page<Article>> {
    return this.lists.listOwnArticles(vet.id, cursor);
  }
}
