import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';

import type { Account, Schemas } from '@/core/api';
import type { Answer, Question, QuestionSummary } from '@/core/queries/questions';

import { insertRecordOnce } from '../record-writes';
import { getRecordById, RouteError } from '../route-error';
import type { Router } from '../route-types';
import { buildVetSummary, filterPosts } from './articles';

const MAX_QUESTION_COUNT_PER_DAY = 5;

type StoredQuestion = Omit<Question, 'permissions'>;

export function buildQuestion(overrides: Partial<StoredQuestion> = {}): StoredQuestion {
  return {
    id: randomUUID(),
    title: 'Drinking more than usual',
    body: 'She empties her bowl twice a day.',
    category: 'diseases',
    petId: null,
    petSnapshot: null,
    photoPaths: [],
    status: overrides.answers?.length ? 'answered' : 'open',
    hidden: false,
    askerName: 'Maya',
    isAskerDeleted: false,
    isOwn: false,
    helpfulAnswerId: null,
    answers: [],
    createdAt: '2027-01-12T07:00:00.000Z',
    ...overrides,
  };
}

export function buildAnswer(overrides: Partial<Answer> = {}): Answer {
  return {
    id: randomUUID(),
    questionId: randomUUID(),
    vet: buildVetSummary(),
    body: 'Book a blood test this week.',
    hidden: false,
    createdAt: '2027-01-12T08:00:00.000Z',
    ...overrides,
  };
}

export function registerQuestionRoutes(router: Router): StoredQuestion[] {
  const questions: StoredQuestion[] = [];

  function listQuestions(
    query: { category?: string; search?: string },
    isListed: (question: StoredQuestion) => boolean,
  ): Schemas['QuestionPage'] {
    return { items: filterPosts(questions.filter(isListed), query).map(summarizeQuestion), nextCursor: null };
  }

  function updateQuestion(account: Account, id: string, changes: Partial<StoredQuestion>): Question {
    return addPermissions(account, Object.assign(getRecordById(questions, id), changes));
  }

  router.get('/questions', ({ query }) => listQuestions(query, ({ answers }) => answers.length > 0));
  router.get('/questions/open', ({ query }) => listQuestions(query, ({ status }) => status === 'open'));
  router.get('/me/questions', ({ account, query }) =>
    listQuestions(query, ({ isOwn, answers }) => isOwn || answers.some(({ vet }) => vet?.id === account.id)),
  );
  router.get('/questions/{id}', ({ account, params }) =>
    addPermissions(account, getRecordById(questions, params.id)),
  );
  router.post('/questions', ({ account, body }) => {
    assertBelowQuestionLimit(questions.filter(({ id, isOwn }) => isOwn && id !== body.id));
    return addPermissions(account, insertRecordOnce(questions, buildQuestion({ ...body, isOwn: true })));
  });
  router.post('/questions/{id}/close', ({ account, params }) =>
    updateQuestion(account, params.id, { status: 'closed' }),
  );
  router.put('/questions/{id}/helpful-answer', ({ account, params, body }) =>
    updateQuestion(account, params.id, { helpfulAnswerId: body.answerId }),
  );
  router.post('/questions/{id}/answers', ({ account: { id, name }, params, body }) => {
    const question = getRecordById(questions, params.id);
    if (question.status === 'closed') throw new RouteError(409, 'question_closed');
    question.status = 'answered';
    const answer = buildAnswer({ ...body, questionId: question.id, vet: buildVetSummary({ id, name }) });
    return insertRecordOnce(question.answers, answer);
  });

  return questions;
}

function assertBelowQuestionLimit(ownQuestions: StoredQuestion[]): void {
  const oldestCountedQuestion = ownQuestions.at(-MAX_QUESTION_COUNT_PER_DAY);
  const nextAllowedAt = oldestCountedQuestion && dayjs(oldestCountedQuestion.createdAt).add(24, 'hour');
  if (nextAllowedAt?.isAfter(dayjs())) {
    throw new RouteError(429, 'question_limit_reached', { nextAllowedAt: nextAllowedAt.toISOString() });
  }
}

function addPermissions(account: Account, question: StoredQuestion): Question {
  const acceptsAnswers = question.status !== 'closed';
  const canAnswer = account.vetStatus === 'verified' && acceptsAnswers;
  const canClose = question.isOwn && acceptsAnswers;
  return { ...question, permissions: { canAnswer, canClose, canMarkHelpful: question.isOwn } };
}

function summarizeQuestion({ answers, body, ...question }: StoredQuestion): QuestionSummary {
  const helpfulAnswer = answers.find(({ id }) => id === question.helpfulAnswerId);
  const answer = helpfulAnswer ?? answers[0];
  return {
    ...question,
    excerpt: body,
    answerCount: answers.length,
    topAnswer: answer ? { vet: answer.vet, excerpt: answer.body, isHelpful: answer === helpfulAnswer } : null,
  };
}
