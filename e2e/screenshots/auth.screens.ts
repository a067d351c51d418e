import { goOffline } from '../support';
import { enterCode, requestCode, searchCities } from '../support/sign-up';
import { captureScreen, captureState, signInAsNewOwner, signInWithoutAccount } from './support';

const EMAIL = 'maya.rossi@example.com';

const welcome = { url: '/welcome' };
const roleChoice = { signIn: signInWithoutAccount, url: '/setup' };
const ownerSetup = { ...roleChoice, url: '/setup/owner' };

captureScreen('welcome', { ...welcome, states: ['content', 'small'] });
captureState('welcome-validation', {
  ...welcome,
  preparePage: (page) => page.getByRole('button', { name: 'Email me a code' }).click(),
});
captureState('welcome-offline', {
  ...welcome,
  preparePage: async (page) => {
    await page.getByRole('textbox', { name: 'Email' }).fill(EMAIL);
    await goOffline(page);
    await page.getByRole('button', { name: 'Email me a code' }).click();
  },
});
captureScreen('welcome-session-ended', {
  ...welcome,
  states: ['content', 'small'],
  signIn: async (fixtures) => {
    const session = await signInAsNewOwner(fixtures);
    await session.api.POST('/auth/sign-out');
    return session;
  },
});

captureScreen('code', {
  ...welcome,
  states: ['content', 'small'],
  preparePage: async (page) => {
    await requestCode(page, EMAIL);
    await enterCode(page, '481');
  },
});
captureState('code-incorrect', {
  ...welcome,
  preparePage: async (page, { server }) => {
    await requestCode(page, EMAIL);
    const sentCode = await server.getSignInCode(EMAIL);
    await enterCode(page, sentCode === '000000' ? '111111' : '000000');
    await page.getByRole('alert').waitFor();
  },
});
captureState('code-offline', {
  ...welcome,
  preparePage: async (page) => {
    await requestCode(page, EMAIL);
    await goOffline(page);
    await enterCode(page, '481902');
  },
});

captureScreen('role-choice', { ...roleChoice, states: ['content', 'small'] });

captureScreen('owner-setup', { ...ownerSetup, states: ['content', 'small'] });
captureState('owner-setup-validation', {
  ...ownerSetup,
  preparePage: (page) => page.getByRole('button', { name: 'Get started' }).click(),
});
captureState('owner-setup-offline', {
  ...ownerSetup,
  preparePage: async (page) => {
    await page.getByRole('textbox', { name: 'Name' }).fill('Maya Rossi');
    await searchCities(page, 'bristol');
    await page.getByRole('button', { name: 'Bristol, England' }).click();
    await goOffline(page);
    await page.getByRole('button', { name: 'Get started' }).click();
  },
});

captureState('city-search-prompt', { ...ownerSetup, preparePage: (page) => searchCities(page, '') });
captureState('city-search-results', {
  ...ownerSetup,
  preparePage: async (page) => {
    await searchCities(page, 'bris');
    await page.getByRole('button', { name: 'Bristol, England' }).waitFor();
  },
});
captureState('city-search-empty', {
  ...ownerSetup,
  preparePage: async (page) => {
    await searchCities(page, 'zzzzzz');
    await page.getByRole('heading', { name: 'No matching city' }).waitFor();
  },
});
