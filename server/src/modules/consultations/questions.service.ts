import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock.js';
import { Database, type Queryable, type Transaction } from '../../platform/database/database.js';
import { createNotFoundError } from '../../platform/errors.js';
import { getLocalDate } from '../../platform/local-time.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { AccountsService } from '../accounts/accounts.service.js';
import { ImagesService } from '../images/images.service.js';
import { PetsService } from '../pets/pets.service.js';
import { AnswersRepository } from './answers.repository.js';
import type { CreateQuestionRequest, Question } from './consultations.schemas.js';
import { createPetSnapshot } from './pet-snapshot.js';
import { assertBelowQuestionLimit, MAX_QUESTION_COUNT_PER_DAY } from './question-limit.js';
import { canReadQuestion, createQuestionView } from './question-rules.js';
import { QuestionStateService } from './question-state.service.js';
import { QuestionsRepository, type StoredQuestion } from './questions.repository.js';

@Injectable()
export class QuestionsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly repository: QuestionsRepository,
    private readonly answers: AnswersRepository,
    private readonly state: QuestionStateService,
    private readonly accounts: AccountsService,
    private readonly pets: PetsService,
    private readonly images: ImagesService,
  ) {}

  async getQuestion(viewer: Account, questionId: string): Promise<Question> {
    const question = await this.repository.findQuestion(this.database, questionId);
    if (!question || !canReadQuestion(viewer, question)) {
      throw createNotFoundError('Question', questionId);
    }
    return this.loadQuestionView(this.database, viewer, question);
  }

  createQuestion(owner: Account, request: CreateQuestionRequest): Promise<Question> {
    const { id = randomUUID(), petId = null, photoPaths = [] } = request;

    return this.database.runInTransaction(async (transaction) => {
      await this.accounts.lockAccount(transaction, owner.id);
      const storedQuestion = await this.repository.findQuestion(transaction, id);
      if (storedQuestion?.askerId === owner.id) {
        return this.loadQuestionView(transaction, owner, storedQuestion);
      }

      const createdAt = this.clock.now();
      assertBelowQuestionLimit(
        await this.repository.listLatestCreationTimes(transaction, owner.id, MAX_QUESTION_COUNT_PER_DAY),
        createdAt,
      );
      const pet = petId ? await this.pets.getOwnedPet(transaction, owner.id, petId) : null;
      const petSnapshot = pet && createPetSnapshot(pet, getLocalDate(createdAt, owner.timeZone));
      for (const path of photoPaths) {
        await this.images.attachImage(transaction, { path, uploaderId: owner.id, purpose: 'question' });
      }
      const question = { ...request, id, askerId: owner.id, petId, petSnapshot, photoPaths, createdAt };
      return createQuestionView(owner, await this.repository.insertQuestion(transaction, question), []);
    });
  }

  closeQuestion(asker: Account, questionId: string): Promise<Question> {
    return this.database.runInTransaction(async (transaction) => {
      const question = await this.lockOwnQuestion(transaction, asker.id, questionId);
      const closedQuestion = await this.state.saveQuestion(transaction, { ...question, status: 'closed' });
      return this.loadQuestionView(transaction, asker, closedQuestion);
    });
  }

  setHelpfulAnswer(asker: Account, questionId: string, helpfulAnswerId: string | null): Promise<Question> {
    return this.database.runInTransaction(async (transaction) => {
      const question = await this.lockOwnQuestion(transaction, asker.id, questionId);
      const answers = await this.answers.listVisibleAnswers(transaction, asker.id, questionId);
      if (helpfulAnswerId && !answers.some((answer) => answer.id === helpfulAnswerId)) {
        throw createNotFoundError('Answer', helpfulAnswerId);
      }
      const markedQuestion = await this.state.saveQuestion(transaction, { ...question, helpfulAnswerId });
      return createQuestionView(asker, markedQuestion, answers);
    });
  }

  /** For account deletion: the questions stay, without pet or photos. The caller deletes the image files. */
  anonymizeQuestions(transaction: Transaction, askerId: string): Promise<void> {
    return this.repository.clearPetsAndPhotos(transaction, askerId);
  }

  private async lockOwnQuestion(
    transaction: Transaction,
    askerId: string,
    questionId: string,
  ): Promise<StoredQuestion> {
    const question = await this.state.lockQuestion(transaction, questionId);
    if (question.askerId !== askerId) {
      throw createNotFoundError('Question', questionId);
    }
    return question;
  }

  private async loadQuestionView(
    database: Queryable,
    viewer: Account,
    question: StoredQuestion,
  ): Promise<Question> {
    const answers = await this.answers.listVisibleAnswers(database, viewer.id, question.id);
    return createQuestionView(viewer, question, answers);
  }
}
