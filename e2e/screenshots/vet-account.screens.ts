import type { Actors } from '../support/actors';
import {
  completeClinicStep,
  completeLicenceStep,
  completePersonalStep,
  fillVetSetup,
} from '../support/vet-setup';
import { captureScreen, captureState, signInAsVet, signInWithoutAccount } from './support';

const SETUP = { signIn: signInWithoutAccount, url: '/setup/vet' };

function signInAsRejectedVet({ actors }: { actors: Actors }) {
  return actors.signInAs('victor@tailwell.test');
}

captureScreen('setup-personal', { ...SETUP, states: ['content', 'small'] });
captureState('setup-resumed', { ...SETUP, signIn: ({ actors }) => actors.createVetWithoutProfile() });
captureState('setup-menu', {
  ...SETUP,
  signIn: ({ actors }) => actors.createVetWithoutProfile(),
  preparePage: (page) => page.getByRole('button', { name: 'More options' }).click(),
});
captureState('setup-validation', {
  ...SETUP,
  preparePage: (page) => page.getByRole('button', { name: 'Continue' }).click(),
});
captureState('setup-licence', { ...SETUP, preparePage: completePersonalStep });
captureState('setup-photos-denied', {
  ...SETUP,
  permissions: { photos: 'blocked' },
  preparePage: completePersonalStep,
});
captureState('setup-clinic', {
  ...SETUP,
  preparePage: async (page) => {
    await completePersonalStep(page);
    await completeLicenceStep(page);
  },
});
captureState('setup-unmatched-address', {
  ...SETUP,
  preparePage: async (page) => {
    await completePersonalStep(page);
    await completeLicenceStep(page);
    await completeClinicStep(page);
    await page.getByRole('textbox', { name: 'Clinic address' }).fill('14 Quillfeather Yard');
    await page.getByText("We can't place this address").waitFor();
  },
});
captureScreen('setup-location', {
  ...SETUP,
  states: ['content', 'small'],
  preparePage: (page) => fillVetSetup(page),
});

captureScreen('edit-profile', {
  signIn: signInAsVet,
  url: '/vet-profile/edit',
  isScrollable: true,
});
captureState('edit-profile-warning', {
  signIn: signInAsVet,
  url: '/vet-profile/edit',
  preparePage: async (page) => {
    await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Dr Amara Lind');
    await page.getByRole('button', { name: 'Save' }).click();
  },
});
captureState('edit-profile-new-address', {
  signIn: signInAsVet,
  url: '/vet-profile/edit',
  preparePage: async (page) => {
    await page.getByRole('textbox', { name: 'Clinic address' }).fill('3 Milsom Street, Bath');
    await page.getByRole('button', { name: /^Move it to/ }).scrollIntoViewIfNeeded();
  },
});
captureState('edit-profile-rejected', { signIn: signInAsRejectedVet, url: '/vet-profile/edit' });
captureState('status-rejected', { signIn: signInAsRejectedVet, url: '/schedule' });
