import type { ComponentType } from 'react';

import { LocationFields } from './location-fields';
import { ClinicFields, type FieldGroupProps, LicenceFields, PersonalFields } from './profile-fields';
import type { VetProfileInput } from './vet-profile-form';

interface SetupStep {
  title: string;
  description: string;
  fieldNames: (keyof VetProfileInput)[];
  Fields: ComponentType<FieldGroupProps>;
}

export const SETUP_STEPS: [SetupStep, ...SetupStep[]] = [
  {
    title: 'About you',
    description: 'This is what owners see when they choose a vet.',
    fieldNames: ['name', 'specialty', 'bio', 'photo'],
    Fields: PersonalFields,
  },
  {
    title: 'Your licence',
    description: 'We check it before owners can book you.',
    fieldNames: ['licenceNo', 'licencePhoto'],
    Fields: LicenceFields,
  },
  {
    title: 'Your clinic',
    description: 'Where you see patients, and what a visit costs.',
    fieldNames: ['clinicName', 'clinicPhone', 'feeNote'],
    Fields: ClinicFields,
  },
  {
    title: 'Where to find you',
    description: 'Owners get distances and directions to this pin.',
    fieldNames: ['address', 'position'],
    Fields: LocationFields,
  },
];
