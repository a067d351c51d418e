import type { Page } from '@playwright/test';

import { expect, readData, test } from './support';
import type { Actor } from './support/actors';

const QUESTION = {
  title: 'How much hay is enough?',
  body: 'She only picks at it.',
  category: 'nutrition',
} as const;

function createQuestion(owner: Actor) {
  return readData(owner.api.POST('/questions', { body: QUESTION }));
}

async function submitQuestionForm(page: Page) {
  await page.getByRole('textbox', { name: 'Your question' }).fill(QUESTION.title);
  await page.getByRole('textbox', { name: 'Details' }).fill(QUESTION.body);
  await page.getByRole('radio', { name: 'Nutrition' }).click();
  await page.getByRole('button', { name: 'Post question' }).click();
}

test("a verified vet's answer marks the question answered and notifies the owner", async ({
  actors,
  openApp,
}) => {
  const ownerPage = await openApp(await actors.createOwner(), '/consult');
  await ownerPage.getByRole('button', { name: 'Ask', exact: true }).click();
  await submitQuestionForm(ownerPage);
  const questionCard = ownerPage.getByRole('button', { name: QUESTION.title });
  await expect(questionCard).toContainText('Open');

  const vetPage = await openApp(await actors.createVerifiedVet(), '/questions');
  await vetPage.getByRole('button', { name: QUESTION.title }).click();
  await vetPage.getByRole('button', { name: 'Answer', exact: true }).click();
  await vetPage
    .getByRole('textbox', { name: 'Your answer' })
    .fill('A bundle the size of her body, every day.');
  await vetPage.getByRole('button', { name: 'Post answer' }).click();

  await expect(ownerPage.getByTestId('system-banner')).toContainText('Dr Amara Okafor answered');
  await expect(ownerPage.getByRole('button', { name: 'A bundle the size' })).toContainText('Answered');
});

test('a pending vet sees no Answer button, and the reason', async ({ actors, openApp }) => {
  const question = await createQuestion(await actors.createOwner());

  const page = await openApp(await actors.createPendingVet(), `/questions/${question.id}`);

  await expect(page.getByRole('heading', { name: QUESTION.title })).toBeVisible();
  await expect(page.getByText('Only verified vets can answer.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Answer', exact: true })).toHaveCount(0);
});

test('a sixth question is refused with the time of the next allowed one', async ({ actors, openApp }) => {
  const owner = await actors.createOwner();
  await Promise.all(Array.from({ length: 5 }, () => createQuestion(owner)));
  const page = await openApp(owner, '/questions/new');

  await submitQuestionForm(page);

  await expect(page.getByText('you can post it from Tue 6 Apr, 08:00')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Details' })).toHaveValue(QUESTION.body);
});
