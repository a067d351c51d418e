import type { Page } from '@playwright/test';

import { hidePost } from '../support/moderation';
import {
  captureScreen,
  captureState,
  getDemoId,
  signInAsNewOwner,
  signInAsOwner,
  signInAsPendingVet,
  signInAsVet,
} from './support';

const getQuestionUrl = (key: string) => `/questions/${getDemoId(`question-${key}`)}`;

async function fillQuestionForm(page: Page) {
  await page.getByRole('textbox', { name: 'Your question' }).fill('Is it safe for him to eat grass?');
  await page.getByRole('textbox', { name: 'Details' }).fill('He grazes on every walk, but is never sick.');
  await page.getByRole('radio', { name: 'Nutrition' }).click();
}

captureScreen('feed', { signIn: signInAsOwner, url: '/consult' });
captureState('feed-no-matches', {
  signIn: signInAsOwner,
  url: '/consult',
  preparePage: async (page) => {
    await page.getByRole('searchbox').fill('axolotl');
    await page.getByText('No questions found').waitFor();
  },
});
captureState('my-questions', { signIn: signInAsOwner, url: '/consult?list=own' });
captureState('my-questions-empty', { signIn: signInAsNewOwner, url: '/consult?list=own' });

captureScreen('question', { signIn: signInAsOwner, url: getQuestionUrl('thirst') });
captureState('question-open', { signIn: signInAsOwner, url: getQuestionUrl('left-alone') });
captureState('question-close-sheet', {
  signIn: signInAsOwner,
  url: getQuestionUrl('left-alone'),
  preparePage: (page) => page.getByRole('button', { name: 'Close this question' }).click(),
});
captureState('question-closed', { signIn: signInAsOwner, url: getQuestionUrl('tick') });
captureState('question-hidden', {
  url: getQuestionUrl('left-alone'),
  signIn: async (fixtures) => {
    await hidePost(fixtures.actors, { targetType: 'question', targetId: getDemoId('question-left-alone') });
    return signInAsOwner(fixtures);
  },
});
captureScreen('question-of-another-owner', {
  signIn: signInAsOwner,
  url: getQuestionUrl('night-pacing'),
  states: ['content'],
  isScrollable: true,
});

captureScreen('ask', {
  signIn: signInAsOwner,
  url: '/questions/new',
  states: ['content', 'small'],
  isScrollable: true,
});
captureState('ask-validation', {
  signIn: signInAsOwner,
  url: '/questions/new',
  preparePage: (page) => page.getByRole('button', { name: 'Post question' }).click(),
});
captureState('ask-discard-sheet', {
  signIn: signInAsOwner,
  url: '/questions/new',
  preparePage: async (page) => {
    await fillQuestionForm(page);
    await page.getByRole('button', { name: 'Discard draft' }).click();
  },
});
captureState('ask-limit', {
  signIn: async ({ actors }) => {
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

captureScreen('vet-questions', { signIn: signInAsVet, url: '/questions' });
captureState('vet-questions-pending', { signIn: signInAsPendingVet, url: '/questions' });
captureState('vet-questions-mine', {
  signIn: signInAsVet,
  url: '/questions',
  preparePage: (page) => page.getByRole('radio', { name: 'Mine' }).click(),
});
captureState('vet-question', { signIn: signInAsVet, url: getQuestionUrl('left-alone') });
captureState('vet-question-pending', { signIn: signInAsPendingVet, url: getQuestionUrl('seed-diet') });
captureState('answer-hidden', {
  url: getQuestionUrl('thirst'),
  signIn: async (fixtures) => {
    await hidePost(fixtures.actors, {
      targetType: 'answer',
      targetId: getDemoId('question-thirst-answer-amara'),
    });
    return signInAsVet(fixtures);
  },
});
captureScreen('answer', {
  signIn: signInAsVet,
  url: `${getQuestionUrl('seed-diet')}/answer`,
});
captureState('answer-validation', {
  signIn: signInAsVet,
  url: `${getQuestionUrl('seed-diet')}/answer`,
  preparePage: (page) => page.getByRole('button', { name: 'Post answer' }).click(),
});
