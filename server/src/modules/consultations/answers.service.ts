import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock.js';
import { Database, type Transaction } from '../../platform/database/database.js';
import { AppError, createNotFoundError } from '../../platform/errors.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { AccountsService } from '../accounts/accounts.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { AnswersRepository } from './answers.repository.js';
import type { Answer, CreateAnswerRequest } from './consultations.schemas.js';
import { QuestionStateService } from './question-state.service.js';
import { QuestionsRepository, type StoredQuestion } from './questions.repository.js';

/** A question is returned with all of its answers, so their number is bounded. */
export const MAX_ANSWER_COUNT = 50;

@Injectable()
export class AnswersService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly repository: AnswersRepository,
    private readonly questions: QuestionsRepository,
    private readonly state: QuestionStateService,
    private readonly accounts: AccountsService,
    private readonly notifications: NotificationsService,
    private readonly realtime: RealtimeGateway,
  ) {}

  createAnswer(
    vetId: string,
    questionId: string,
    { id = randomUUID(), body }: CreateAnswerRequest,
  ): Promise<Answer> {
    return this.database.runInTransaction(async (transaction) => {
      const vet = await this.accounts.lockAccount(transaction, vetId);
      const question = await this.state.lockQuestion(transaction, questionId);
      const answers = await this.repository.listAnswers(transaction, questionId);
      const storedAnswer = answers.find((answer) => answer.id === id && answer.vet?.id === vetId);
      if (storedAnswer) {
        return storedAnswer;
      }

      assertAnswerable(question, answers.length);
      const createdAt = this.clock.now();
      const answer = await this.repository.insertAnswer(transaction, {
        id,
        questionId,
        vetId,
        body,
        createdAt,
      });
      await this.state.saveQuestion(transaction, question);
      await this.questions.refreshFeedColumns(transaction, questionId);
      await this.notifyAsker(transaction, question, vet);
      return answer;
    });
  }

  private async notifyAsker(transaction: Transaction, question: StoredQuestion, vet: Account): Promise<void> {
    if (!question.askerId || (await this.repository.isVetBlocked(transaction, question.askerId, vet.id))) {
      return;
    }
    this.realtime.emitAfterCommit(transaction, [question.askerId], 'answer:new', { questionId: question.id });
    await this.notifications.createNotification(transaction, {
      accountId: question.askerId,
      mentionedAccountId: vet.id,
      kind: 'answer_new',
      subjectId: question.id,
      title: 'New answer',
      body: `${vet.name} answered “${question.title}”`,
    });
  }
}

function assertAnswerable(question: StoredQuestion, answerCount: number): void {
  if (question.hidden) {
    throw createNotFoundError('Question', question.id);
  }
  if (question.status === 'closed') {
    throw new AppError('question_closed', `Question ${question.id} is closed`);
  }
  if (answerCount >= MAX_ANSWER_COUNT) {
    throw new AppError('answer_limit_reached', `Question ${question.id} has ${MAX_ANSWER_COUNT} answers`);
  }
}
