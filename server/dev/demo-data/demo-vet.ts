import type { VetProfile } from '../../src/modules/vets/vets.schemas.js';

export interface DemoVet extends Pick<
  VetProfile,
  'name' | 'specialty' | 'clinicName' | 'clinicPhone' | 'address' | 'feeNote' | 'bio'
> {
  key: string;
  position: { lat: number; lng: number };
  email?: string;
  /** Without it, the vet is verified. `licenceNo` is the number shown in ./images/licence-<key>.png. */
  submission?: { status: 'pending' | 'rejected'; licenceNo: string; hoursAgo: number };
  timeZone?: string;
  isAutoAcceptEnabled?: boolean;
}
