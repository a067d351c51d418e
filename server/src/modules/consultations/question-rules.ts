import type { Account } from '../accounts/accounts.schemas.js';
import { getPublicOwnerName } from '../accounts/public-name.js';
import type { Answer, Question } from './consultations.schemas.js';
import type { StoredQuestion } from './questions.repository.js';

export function canReadQuestion(viewer: Account, question: StoredQuestion): boolean {
  if (viewer.id === question.askerId || viewer.isModerator) {
    return true;
  }
  return !question.hidden && (question.answerCount > 0 || viewer.role === 'vet');
}

export function createQuestionView(viewer: Account, question: StoredQuestion, answers: Answer[]): Question {
  const isOwn = viewer.id === question.askerId;
  const acceptsAnswers = question.status !== 'closed' && !question.hidden;
  return {
    ...question,
    askerName: getPublicOwnerName(question.askerFullName),
    isAskerDeleted: question.askerId === null,
    isOwn,
    petId: isOwn ? question.petId : null,
    answers,
    permissions: {
      canAnswer: viewer.vetStatus === 'verified' && acceptsAnswers,
      canClose: isOwn && acceptsAnswers,
      canMarkHelpful: isOwn && !question.hidden,
    },
  };
}

/** Returns the question with the status and helpful mark that follow from its answers. */
export function reconcileWithAnswers(question: StoredQuestion, answers: Answer[]): StoredQuestion {
  const visibleAnswers = answers.filter((answer) => !answer.hidden);
  const helpfulAnswer = visibleAnswers.find((answer) => answer.id === question.helpfulAnswerId);
  const statusUnlessClosed = visibleAnswers.length > 0 ? 'answered' : 'open';
  return {
    ...question,
    status: question.status === 'closed' ? 'closed' : statusUnlessClosed,
    helpfulAnswerId: helpfulAnswer?.id ?? null,
  };
}

/** The asker and the vets who answered, except deleted accounts. */
export function listParticipantIds(question: StoredQuestion, answers: Answer[]): string[] {
  return [question.askerId, ...answers.map((answer) => answer.vet?.id)].filter(
    (id) => typeof id === 'string',
  );
}
