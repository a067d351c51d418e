import { Injectable } from '@nestjs/common';
import type { Transaction } from '../../platform/database/database.js';
import { createNotFoundError } from '../../platform/errors.js';
import { AnswersRepository } from './answers.repository.js';
import { QuestionStateService } from './question-state.service.js';
import { QuestionsRepository } from './questions.repository.js';

/** Hides and restores content for moderation. Performs no access check. */
@Injectable()
export class ConsultationVisibilityService {
  constructor(
    private readonly questions: QuestionsRepository,
    private readonly answers: AnswersRepository,
    private readonly state: QuestionStateService,
  ) {}

  async setQuestionHidden(transaction: Transaction, questionId: string, isHidden: boolean): Promise<void> {
    const question = await this.state.lockQuestion(transaction, questionId);
    await this.state.saveQuestion(transaction, { ...question, hidden: isHidden });
  }

  async setAnswerHidden(transaction: Transaction, answerId: string, isHidden: boolean): Promise<void> {
    const questionId = await this.answers.findQuestionId(transaction, answerId);
    if (!questionId) {
      throw createNotFoundError('Answer', answerId);
    }
    const question = await this.state.lockQuestion(transaction, questionId);
    await this.answers.updateHiddenFlag(transaction, answerId, isHidden);
    await this.state.saveQuestion(transaction, question);
    await this.questions.refreshFeedColumns(transaction, questionId);
  }
}
