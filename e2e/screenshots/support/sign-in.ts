import type { Session } from '../../support/actors';
import type { Fixtures } from './scenarios';

export function signInAsOwner({ actors }: Fixtures): Promise<Session> {
  return actors.signInAs('owner@tailwell.test');
}

export function signInAsVet({ actors }: Fixtures): Promise<Session> {
  return actors.signInAs('vet@tailwell.test');
}

export function signInAsPendingVet({ actors }: Fixtures): Promise<Session> {
  return actors.signInAs('pending@tailwell.test');
}

export function signInAsModerator({ actors }: Fixtures): Promise<Session> {
  return actors.signInAs('moderator@tailwell.test');
}

export function signInAsNewOwner({ actors }: Fixtures): Promise<Session> {
  return actors.createOwner();
}

export function signInWithoutAccount({ actors }: Fixtures): Promise<Session> {
  return actors.signInAs();
}
