import { Injectable } from '@nestjs/common';
import { Database } from '../../platform/database/database.js';
import { createPage, type Page } from '../../platform/paging.js';
import type { Account } from '../accounts/accounts.schemas.js';
import type { QuestionQuery, QuestionSearchQuery, QuestionSummary } from './consultations.schemas.js';
import { type ListedQuestion, QuestionListsRepository } from './question-lists.repository.js';

@Injectable()
export class QuestionListsService {
  constructor(
    private readonly database: Database,
    private readonly repository: QuestionListsRepository,
  ) {}

  async listAnsweredQuestions(viewerId: string, query: QuestionSearchQuery): Promise<Page<QuestionSummary>> {
    return createQuestionPage(await this.repository.listAnswered(this.database, viewerId, query));
  }

  async listOpenQuestions(vetId: string, query: QuestionQuery): Promise<Page<QuestionSummary>> {
    return createQuestionPage(await this.repository.listOpen(this.database, vetId, query));
  }

  /** The questions that an owner asked, or that a vet answered. */
  async listOwnQuestions(account: Account, query: QuestionQuery): Promise<Page<QuestionSummary>> {
    const questions =
      account.role === 'owner'
        ? await this.repository.listAskedByOwner(this.database, account.id, query)
        : await this.repository.listAnsweredByVet(this.database, account.id, query);
    return createQuestionPage(questions);
  }
}

function createQuestionPage(questions: ListedQuestion[]): Page<QuestionSummary> {
  return createPage(questions, (question) => [question.sortTime, question.id]);
}
