import type { Page } from '@playwright/test';

import { hidePost } from '../support/moderation';
import { captureScreen, captureState, getDemoId } from './support';

const getQuestionUrl = (key: string) => `/questions/${getDemoId(`question-${key}`)}`;

async function fillQuestionForm(page: Page) {
  await page.getByRole('textbox', { name: 'Your question' }).fill('Is it safe for him to eat grass?');
  await page.getByRole('textbox', { name: 'Details' }).fill('He grazes on every walk, but is never sick.');
  await page.getByRole('radio', { name: 'Nutrition' }).click();
}

captureScreen('feed', { actor: 'owner', url: '/consult' });
captureState('feed-no-matches', {
  actor: 'owner',
  url: '/consult',
  preparePage: async (page) => {
    await page.getByRole('searchbox').fill('axolotl');
    await page.getByText('No questions found').waitFor();
  },
});
captureState('my-questions', { actor: 'owner', url: '/consult?list=own' });
captureState('my-questions-empty', { actor: 'moderator', url: '/consult?list=own' });

captureScreen('question', { actor: 'owner', url: getQuestionUrl('thirst') });
captureState('question-open', { actor: 'owner', url: getQuestionUrl('left-alone') });
captureState('question-close-sheet', {
  actor: 'owner',
  url: getQuestionUrl('left-alone'),
  preparePage: (page) => page.getByRole('button', { name: 'Close this question' }).click(),
});
captureState('question-hidden', {
  url: getQuestionUrl('left-alone'),
  actor: async ({ actors }) => {
    await hidePost(actors, { targetType: 'question', targetId: getDemoId('question-left-alone') });
    return actors.signInAs('owner@tailwell.test');
  },
});
captureScreen('question-of-another-owner', {
  actor: 'owner',
  url: getQuestionUrl('night-pacing'),
  states: ['content'],
  isScrollable: true,
});

captureScreen('ask', {
  actor: 'owner',
  url: '/questions/new',
  states: ['content', 'small'],
  isScrollable: true,
});
captureState('ask-validation', {
  actor: 'owner',
  url: '/questions/new',
  preparePage: (page) => page.getByRole('button', { name: 'Post question' }).click(),
});
captureState('ask-discard-sheet', {
  actor: 'owner',
  url: '/questions/new',
  preparePage: async (page) => {
    await fillQuestionForm(page);
    await page.getByRole('button', { name: 'Discard draft' }).click();
  },
});
captureState('ask-limit', {
  actor: async ({ actors }) => {
    const owner = await actors.createOwner();
    const body = { title: 'Sneezing', body: 'Since Monday.', category: 'diseases' } as const;
    await Promise.all(Array.from({ length: 5 }, () => owner.api.POST('/questions', { body })));
    return owner;
  },
  url: '/questions/new',
  preparePage: async (page) => {
    await fillQuestionForm(page);
    await page.getByRole('button', { name: 'Post question' }).click();
    await page.getByText('Your draft is saved').waitFor();
  },
});

captureScreen('vet-questions', { actor: 'vet', url: '/questions' });
captureState('vet-questions-pending', { actor: 'pendingVet', url: '/questions' });
captureState('vet-question', { actor: 'vet', url: getQuestionUrl('left-alone') });
captureState('vet-question-pending', { actor: 'pendingVet', url: getQuestionUrl('seed-diet') });
captureScreen('answer', {
  actor: 'vet',
  url: `${getQuestionUrl('seed-diet')}/answer`,
});
captureState('answer-validation', {
  actor: 'vet',
  url: `${getQuestionUrl('seed-diet')}/answer`,
  preparePage: (page) => page.getByRole('button', { name: 'Post answer' }).click(),
});
