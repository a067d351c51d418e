import { Injectable } from '@nestjs/common';
import type { Transaction } from '../../platform/database/database.js';
import { createNotFoundError } from '../../platform/errors.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { AnswersRepository } from './answers.repository.js';
import { listParticipantIds, reconcileWithAnswers } from './question-rules.js';
import { QuestionsRepository, type StoredQuestion } from './questions.repository.js';

/** The steps that every write to a stored question shares. Performs no access check. */
@Injectable()
export class QuestionStateService {
  constructor(
    private readonly questions: QuestionsRepository,
    private readonly answers: AnswersRepository,
    private readonly realtime: RealtimeGateway,
  ) {}

  async lockQuestion(transaction: Transaction, questionId: string): Promise<StoredQuestion> {
    const question = await this.questions.lockQuestion(transaction, questionId);
    if (!question) {
      throw createNotFoundError('Question', questionId);
    }
    return question;
  }

  /** Stores the locked question, reconciled with its answers, and emits 'question:updated'. */
  async saveQuestion(transaction: Transaction, changedQuestion: StoredQuestion): Promise<StoredQuestion> {
    const answers = await this.answers.listAnswers(transaction, changedQuestion.id);
    const question = reconcileWithAnswers(changedQuestion, answers);
    await this.questions.updateQuestionState(transaction, question);
    const participantIds = listParticipantIds(question, answers);
    this.realtime.emitAfterCommit(transaction, participantIds, 'question:updated', {
      questionId: question.id,
    });
    return question;
  }
}
