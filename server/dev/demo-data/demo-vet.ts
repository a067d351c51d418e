import type { VetProfile } from '../../src/modules/vets/vets.schemas.js';

export interface DemoVet extends Pick<
  VetProfile,
  'name' | 'specialty' | 'clinicName' | 'clinicPhone' | 'address' | 'feeNote' | 'bio'
> {
  key: string;
  position: { lat: number; lng: number };
  email?: string;
  /** Without it, the vet is verified. */
  status?: 'pending' | 'rejected';
  timeZone?: string;
  isAutoAcceptEnabled?: boolean;
}
