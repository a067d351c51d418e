import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { limits } from '@/core/api';
import { createOptionalTextSchema, createRequiredTextSchema, optionalPhoneSchema } from '@/core/forms';
import { listOptions, specialtyLabels } from '@/core/format';
import type { VetProfile } from '@/core/queries/vet-profile';
import { useOptionalAccount } from '@/core/session';
import { convertToPhoto, getPhotoKey, photoSchema } from '@/features/photos/photo';

/** Keeps an error from appearing while a valid value is still being typed. */
const ERROR_DELAY_MS = 1500;

export const PROFILE_LIMITS = limits.SaveVetProfileRequest;
export const SPECIALTY_OPTIONS = listOptions(specialtyLabels);

const specialtySchema = z.enum(SPECIALTY_OPTIONS.map((option) => option.value));
const positionSchema = z.object({ lat: z.number(), lng: z.number() });

const vetProfileSchema = z.object({
  name: createRequiredTextSchema(PROFILE_LIMITS.name, 'Enter your name.'),
  specialty: specialtySchema.nullable().refine((specialty) => specialty !== null, 'Choose your specialty.'),
  bio: createRequiredTextSchema(PROFILE_LIMITS.bio, 'Write a sentence or two about yourself.'),
  photo: photoSchema.nullable(),
  licenceNo: createRequiredTextSchema(PROFILE_LIMITS.licenceNo, 'Enter your licence number.'),
  licencePhoto: photoSchema.nullable().refine((photo) => photo !== null, 'Add a photo of your licence.'),
  clinicName: createRequiredTextSchema(PROFILE_LIMITS.clinicName, "Enter your clinic's name."),
  clinicPhone: optionalPhoneSchema,
  feeNote: createOptionalTextSchema(PROFILE_LIMITS.feeNote),
  address: createRequiredTextSchema(PROFILE_LIMITS.address, "Enter your clinic's address."),
  position: positionSchema
    .nullable()
    .refine(
      (position) => position !== null,
      'Place the pin: add the town to the address, or use a button below.',
    ),
});

export type VetProfileInput = z.input<typeof vetProfileSchema>;
export type VetProfileValues = z.output<typeof vetProfileSchema>;
export type VetProfileForm = UseFormReturn<VetProfileInput, unknown, VetProfileValues>;

/** Without `profile`, the form starts with only the name of an existing account. */
export function useVetProfileForm(profile?: VetProfile): VetProfileForm {
  const account = useOptionalAccount();
  return useForm<VetProfileInput, unknown, VetProfileValues>({
    resolver: zodResolver(vetProfileSchema),
    // Setup validates each step without submitting, and those errors must clear on the next change.
    mode: 'onChange',
    delayError: ERROR_DELAY_MS,
    defaultValues: {
      name: profile?.name ?? account?.name ?? '',
      specialty: profile?.specialty ?? null,
      bio: profile?.bio ?? '',
      photo: convertToPhoto(profile?.photoPath),
      licenceNo: profile?.licenceNo ?? '',
      licencePhoto: convertToPhoto(profile?.licencePhotoPath),
      clinicName: profile?.clinicName ?? '',
      clinicPhone: profile?.clinicPhone ?? '',
      feeNote: profile?.feeNote ?? '',
      address: profile?.address ?? '',
      position: profile ? { lat: profile.lat, lng: profile.lng } : null,
    },
  });
}

export function hasIdentityChange(profile: VetProfile, values: VetProfileValues): boolean {
  return (
    values.name !== profile.name ||
    values.licenceNo !== profile.licenceNo ||
    getPhotoKey(values.licencePhoto) !== profile.licencePhotoPath
  );
}
