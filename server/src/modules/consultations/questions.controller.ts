import { Body, Controller, Get, Post, Put } from '@nestjs/common';
import { Access, CurrentAccount } from '../../platform/http/access.js';
import { IdParam } from '../../platform/http/id-param.js';
import { CreatedResponse, JsonResponse } from '../../platform/http/responses.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { AnswersService } from './answers.service.js';
import {
  type Answer,
  answerSchema,
  type CreateAnswerRequest,
  createAnswerSchema,
  type CreateQuestionRequest,
  createQuestionSchema,
  type Question,
  questionSchema,
  type SetHelpfulAnswerRequest,
  setHelpfulAnswerSchema,
} from './consultations.schemas.js';
import { QuestionsService } from './questions.service.js';

@Controller('questions')
export class QuestionsController {
  constructor(
    private readonly questions: QuestionsService,
    private readonly answers: AnswersService,
  ) {}

  @Post()
  @Access('owner')
  @CreatedResponse(questionSchema)
  createQuestion(
    @CurrentAccount() owner: Account,
    @Body({ schema: createQuestionSchema }) request: CreateQuestionRequest,
  ): Promise<Question> {
    return this.questions.createQuestion(owner, request);
  }

  @Get(':id')
  @JsonResponse(questionSchema)
  getQuestion(@CurrentAccount() viewer: Account, @IdParam() questionId: string): Promise<Question> {
    return this.questions.getQuestion(viewer, questionId);
  }

  @Post(':id/close')
  @Access('owner')
  @JsonResponse(questionSchema)
  closeQuestion(@CurrentAccount() asker: Account, @IdParam() questionId: string): Promise<Question> {
    return this.questions.closeQuestion(asker, questionId);
  }

  @Put(':id/helpful-answer')
  @Access('owner')
  @JsonResponse(questionSchema)
  setHelpfulAnswer(
    @CurrentAccount() asker: Account,
    @IdParam() questionId: string,
    @Body({ schema: setHelpfulAnswerSchema }) { answerId }: SetHelpfulAnswerRequest,
  ): Promise<Question> {
    return this.questions.setHelpfulAnswer(asker, questionId, answerId);
  }

  @Post(':id/answers')
  @Access('verified_vet')
  @CreatedResponse(answerSchema)
  createAnswer(
    @CurrentAccount() vet: Account,
    @IdParam() questionId: string,
    @Body({ schema: createAnswerSchema }) request: CreateAnswerRequest,
  ): Promise<Answer> {
    return this.answers.createAnswer(vet.id, questionId, request);
  }
}
