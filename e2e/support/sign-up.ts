import type { Page } from '@playwright/test';

import type { TestServer } from './test-server';

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByRole('heading', { name: 'Check your email' }).waitFor();
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(code);
}

export async function signInWithCode(page: Page, server: TestServer, email: string): Promise<void> {
  await requestCode(page, email);
  await enterCode(page, await server.getSignInCode(email));
}

export async function searchCities(page: Page, text: string): Promise<void> {
  await page.getByRole('button', { name: /^City/ }).click();
  await page.getByRole('searchbox', { name: 'Town or city' }).fill(text);
}

export async function completeOwnerSetup(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: "I'm a pet owner" }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await searchCities(page, 'bristol');
  await page.getByRole('button', { name: 'Bristol, England' }).click();
  await page.getByRole('button', { name: 'Get started' }).click();
}
