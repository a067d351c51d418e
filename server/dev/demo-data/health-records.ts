import { getDemoId } from './demo-id.js';
import type { DemoSeeder } from './demo-seeder.js';

interface DemoRecord {
  key: string;
  petKey: string;
  /** Days from today: when a vaccine was given and is due, or when a prescription starts and ends. */
  dayOffsets: [number, number];
  columns: Record<string, unknown>;
  photoFileName?: string;
}

const VET_NAME = 'Dr Amara Okafor';

const VACCINATIONS: DemoRecord[] = [
  {
    key: 'biscuit-leptospirosis',
    petKey: 'biscuit',
    dayOffsets: [-359, 6],
    columns: { name: 'Leptospirosis', batch_no: 'A214B01' },
  },
  {
    key: 'biscuit-leptospirosis-previous',
    petKey: 'biscuit',
    dayOffsets: [-726, -361],
    columns: { name: 'Leptospirosis' },
  },
  { key: 'biscuit-rabies', petKey: 'biscuit', dayOffsets: [-620, 476], columns: { name: 'Rabies' } },
  { key: 'biscuit-dhp', petKey: 'biscuit', dayOffsets: [-724, 371], columns: { name: 'DHP' } },
  { key: 'miso-rabies', petKey: 'miso', dayOffsets: [-350, -2], columns: { name: 'Rabies' } },
  { key: 'clover-myxomatosis', petKey: 'clover', dayOffsets: [-215, 150], columns: { name: 'Myxomatosis' } },
  { key: 'pepper-cat-flu', petKey: 'pepper', dayOffsets: [-430, -65], columns: { name: 'Cat flu' } },
  { key: 'hazel-rhd', petKey: 'hazel', dayOffsets: [-362, 3], columns: { name: 'RHD' } },
  { key: 'rufus-dhp', petKey: 'rufus', dayOffsets: [-120, 975], columns: { name: 'DHP' } },
  {
    key: 'bartholomew-kennel-cough',
    petKey: 'bartholomew',
    dayOffsets: [-353, 12],
    columns: { name: 'Bordetella bronchiseptica and canine parainfluenza' },
  },
];

const PRESCRIPTIONS: DemoRecord[] = [
  {
    key: 'biscuit-meloxicam',
    petKey: 'biscuit',
    dayOffsets: [-2, 7],
    columns: { drug: 'Meloxicam', dose: '1.5 ml', frequency: 'Once a day', dose_times: ['20:00'] },
    photoFileName: 'prescription-label.png',
  },
  {
    key: 'biscuit-ear-drops',
    petKey: 'biscuit',
    dayOffsets: [-143, -137],
    columns: { drug: 'Ear drops', dose: '5 drops', frequency: 'Twice a day' },
  },
  {
    key: 'bartholomew-amoxicillin',
    petKey: 'bartholomew',
    dayOffsets: [-3, 10],
    columns: {
      drug: 'Amoxicillin with clavulanic acid, chewable',
      dose: '1.5 tablets',
      frequency: 'Twice a day, with or just after food',
      dose_times: ['08:00', '20:00'],
    },
  },
];

export async function seedHealthRecords(seeder: DemoSeeder): Promise<void> {
  for (const { key, petKey, dayOffsets, columns } of VACCINATIONS) {
    await seeder.insertRow('vaccinations', {
      id: getDemoId(key),
      pet_id: getDemoId(petKey),
      given_on: seeder.getDate(dayOffsets[0]),
      next_due_on: seeder.getDate(dayOffsets[1]),
      vet_name: VET_NAME,
      ...columns,
    });
  }
  for (const { key, petKey, dayOffsets, columns, photoFileName } of PRESCRIPTIONS) {
    const pet = await seeder.getPet(petKey);
    await seeder.insertRow('prescriptions', {
      id: getDemoId(key),
      pet_id: pet.id,
      start_on: seeder.getDate(dayOffsets[0]),
      end_on: seeder.getDate(dayOffsets[1]),
      prescribed_by: VET_NAME,
      photo_path: photoFileName && (await seeder.insertImage(pet.ownerId, 'prescription', photoFileName)),
      ...columns,
    });
  }
}
