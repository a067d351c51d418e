import { getOnlyRow } from '../../src/platform/database/database.js';
import { insertDemoAccount } from './accounts.js';
import { BRISTOL_AREA_VETS } from './bristol-area-vets.js';
import { getDemoId } from './demo-id.js';
import { DEMO_TIME_ZONE, type DemoSeeder } from './demo-seeder.js';
import type { DemoVet } from './demo-vet.js';
import { OTHER_CITY_VETS } from './other-city-vets.js';

export const REJECTION_REASON = 'The licence photo is too blurred to read. Please send a sharper one.';

const DEMO_VETS = [...BRISTOL_AREA_VETS, ...OTHER_CITY_VETS];

export async function seedVets(seeder: DemoSeeder): Promise<void> {
  for (const [index, vet] of DEMO_VETS.entries()) {
    await insertDemoAccount(seeder, vet, { role: 'vet', time_zone: vet.timeZone ?? DEMO_TIME_ZONE });
    await insertVetProfile(seeder, vet, index);
  }
  await insertFavouriteVet(seeder, 'maya', 'amara');
  await insertFavouriteVet(seeder, 'maya', 'priya');
  await insertFavouriteVet(seeder, 'alexandria', 'maximilian');
}

async function insertVetProfile(seeder: DemoSeeder, vet: DemoVet, index: number): Promise<void> {
  const { submission } = vet;
  const vetId = getDemoId(vet.key);
  // A moderator compares the photo with the profile, so each unverified vet has a certificate in their name.
  const licenceFileName = submission ? `licence-${vet.key}.png` : 'licence.png';
  await seeder.insertRow('vet_profiles', {
    account_id: vetId,
    specialty: vet.specialty,
    licence_no: submission?.licenceNo ?? `VR ${7_041_200 + index}`,
    licence_photo_path: await seeder.insertImage(vetId, 'licence', licenceFileName),
    status: submission?.status ?? 'verified',
    rejection_reason: submission?.status === 'rejected' ? REJECTION_REASON : null,
    clinic_name: vet.clinicName,
    search_text: await normalizeText(seeder, `${vet.name} ${vet.clinicName}`),
    clinic_phone: vet.clinicPhone,
    address: vet.address,
    ...vet.position,
    time_zone: vet.timeZone ?? DEMO_TIME_ZONE,
    fee_note: vet.feeNote,
    bio: vet.bio,
    is_auto_accept_enabled: vet.isAutoAcceptEnabled ?? false,
    submitted_at: submission
      ? seeder.getInstantHoursAgo(submission.hoursAgo)
      : seeder.getInstant(-400, '12:00'),
  });
}

async function normalizeText(seeder: DemoSeeder, text: string): Promise<string> {
  const rows = await seeder.transaction.query<{ text: string }>('SELECT normalize_text($1) AS text', [text]);
  return getOnlyRow(rows).text;
}

function insertFavouriteVet(seeder: DemoSeeder, ownerKey: string, vetKey: string): Promise<void> {
  return seeder.insertRow('favourite_vets', {
    owner_id: getDemoId(ownerKey),
    vet_id: getDemoId(vetKey),
    created_at: seeder.getInstant(-30, '18:00'),
  });
}
