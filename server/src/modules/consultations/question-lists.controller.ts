import { Controller, Get, Query } from '@nestjs/common';
import { Access, CurrentAccount } from '../../platform/http/access.js';
import { JsonResponse } from '../../platform/http/responses.js';
import type { Page } from '../../platform/paging.js';
import type { Account } from '../accounts/accounts.schemas.js';
import {
  questionPageSchema,
  type QuestionQuery,
  questionQuerySchema,
  type QuestionSearchQuery,
  questionSearchQuerySchema,
  type QuestionSummary,
} from './consultations.schemas.js';
import { QuestionListsService } from './question-lists.service.js';

@Controller()
export class QuestionListsController {
  constructor(private readonly lists: QuestionListsService) {}

  @Get('questions')
  @JsonResponse(questionPageSchema)
  listAnsweredQuestions(
    @CurrentAccount() viewer: Account,
    @Query({ schema: questionSearchQuerySchema }) query: QuestionSearchQuery,
  ): Promise<Page<QuestionSummary>> {
    return this.lists.listAnsweredQuestions(viewer.id, query);
  }

  @Get('questions/open')
  @Access('vet')
  @JsonResponse(questionPageSchema)
  listOpenQuestions(
    @CurrentAccount() vet: Account,
    @Query({ schema: questionQuerySchema }) query: QuestionQuery,
  ): Promise<Page<QuestionSummary>> {
    return this.lists.listOpenQuestions(vet.id, query);
  }

  @Get('me/questions')
  @JsonResponse(questionPageSchema)
  listOwnQuestions(
    @CurrentAccount() account: Account,
    @Query({ schema: questionQuerySchema }) query: QuestionQuery,
  ): Promise<Page<QuestionSummary>> {
    return this.lists.listOwnQuestions(account, query);
  }
}
