import { Body, Controller, Delete, Get, Patch, Post } from '@nestjs/common';
import { Access, CurrentAccount } from '../../platform/http/access.js';
import { IdParam } from '../../platform/http/id-param.js';
import { CreatedResponse, EmptyResponse, JsonResponse } from '../../platform/http/responses.js';
import type { Account } from '../accounts/accounts.schemas.js';
import {
  type Article,
  articleSchema,
  type CreateArticleRequest,
  createArticleSchema,
  type UpdateArticleRequest,
  updateArticleSchema,
} from './articles.schemas.js';
import { ArticlesService } from './articles.service.js';

@Controller('articles')
export class ArticlesController {
  constructor(private readonly articles: ArticlesService) {}

  @Post()
  @Access('vet')
  @CreatedResponse(articleSchema)
  createArticle(
    @CurrentAccount() vet: Account,
    @Body({ schema: createArticleSchema }) request: CreateArticleRequest,
  ): Promise<Article> {
    return this.articles.createArticle(vet.id, request);
  }

  @Get(':id')
  @JsonResponse(articleSchema)
  getArticle(@CurrentAccount() viewer: Account, @IdParam() articleId: string): Promise<Article> {
    return this.articles.getArticle(viewer, articleId);
  }

  @Patch(':id')
  @Access('vet')
  @JsonResponse(articleSchema)
  updateArticle(
    @CurrentAccount() vet: Account,
    @IdParam() articleId: string,
    @Body({ schema: updateArticleSchema }) request: UpdateArticleRequest,
  ): Promise<Article> {
    return this.articles.updateArticle(vet.id, articleId, request);
  }

  @Delete(':id')
  @Access('vet')
  @EmptyResponse()
  deleteArticle(@CurrentAccount() vet: Account, @IdParam() articleId: string): Promise<void> {
    return this.articles.deleteArticle(vet.id, articleId);
  }
}
