import { getDemoId } from './demo-id.js';
import type { DemoSeeder } from './demo-seeder.js';

interface DemoPet {
  key: string;
  ownerKey: string;
  ageInDays: number;
  columns: Record<string, unknown>;
  weights: [dayOffset: number, weightKg: number][];
  photoFileNames?: string[];
}

const PETS: DemoPet[] = [
  {
    key: 'biscuit',
    ownerKey: 'maya',
    ageInDays: 1565,
    columns: {
      name: 'Biscuit',
      species: 'dog',
      breed: 'Beagle',
      sex: 'male',
      allergies: 'penicillin, chicken',
      microchip_no: '985112004567321',
      notes: 'Nervous on the examination table, but will do anything for a piece of cheese.',
    },
    weights: [
      [-184, 11.8],
      [-143, 11.95],
      [-90, 12.25],
      [-56, 12.15],
      [-2, 12.4],
    ],
    photoFileNames: ['biscuit-park.png', 'biscuit-beach.png', 'biscuit-sofa.png'],
  },
  {
    key: 'miso',
    ownerKey: 'maya',
    ageInDays: 438,
    columns: { name: 'Miso', species: 'cat', sex: 'female', microchip_no: '985112007781460' },
    weights: [
      [-250, 2.6],
      [-130, 3.4],
      [-20, 3.8],
    ],
  },
  {
    key: 'clover',
    ownerKey: 'maya',
    ageInDays: 1130,
    columns: {
      name: 'Clover',
      species: 'rabbit',
      breed: 'Mini Lop',
      sex: 'female',
      is_birth_date_estimated: true,
    },
    weights: [[-35, 1.55]],
  },
  {
    key: 'pepper',
    ownerKey: 'daniel',
    ageInDays: 2650,
    columns: { name: 'Pepper', species: 'cat', breed: 'British Shorthair', sex: 'male' },
    weights: [
      [-200, 5.9],
      [-15, 5.5],
    ],
  },
  {
    key: 'kiwi',
    ownerKey: 'aisha',
    ageInDays: 800,
    columns: { name: 'Kiwi', species: 'bird', breed: 'Budgerigar', sex: 'male' },
    weights: [
      [-60, 0.038],
      [-5, 0.035],
    ],
  },
  {
    key: 'sheldon',
    ownerKey: 'oliver',
    ageInDays: 4450,
    columns: {
      name: 'Sheldon',
      species: 'reptile',
      breed: "Hermann's tortoise",
      sex: 'male',
      is_birth_date_estimated: true,
    },
    weights: [[-10, 1.24]],
  },
  {
    key: 'hazel',
    ownerKey: 'zoe',
    ageInDays: 930,
    columns: { name: 'Hazel', species: 'rabbit', breed: 'Dutch', sex: 'female' },
    weights: [[-40, 2.1]],
  },
  {
    key: 'rufus',
    ownerKey: 'ben',
    ageInDays: 3350,
    columns: { name: 'Rufus', species: 'dog', breed: 'Labrador', sex: 'male', allergies: 'beef' },
    weights: [
      [-120, 34.2],
      [-12, 32.6],
    ],
  },
  {
    key: 'bartholomew',
    ownerKey: 'alexandria',
    ageInDays: 3995,
    columns: {
      name: 'Sir Bartholomew Montgomery Fitzwilliam-Pawsworth the Third',
      species: 'dog',
      breed: 'Nova Scotia Duck Tolling Retriever',
      sex: 'male',
      allergies: 'trimethoprim-sulfamethoxazole, chlorhexidine shampoo, house dust mites and grass pollen',
      microchip_no: '985112009934875',
    },
    weights: [
      [-340, 21.375],
      [-8, 22.625],
    ],
  },
];

export async function seedPets(seeder: DemoSeeder): Promise<void> {
  for (const [index, pet] of PETS.entries()) {
    await insertDemoPet(seeder, seeder.getInstant(-380 + index, '12:00'), pet);
  }
}

export async function insertDemoPet(seeder: DemoSeeder, createdAt: Date, pet: DemoPet): Promise<void> {
  await seeder.insertRow('pets', {
    id: getDemoId(pet.key),
    owner_id: getDemoId(pet.ownerKey),
    birth_date: seeder.getDate(-pet.ageInDays),
    created_at: createdAt,
    ...pet.columns,
  });
  await seedWeights(seeder, pet);
  await seedPhotos(seeder, pet);
}

async function seedWeights(seeder: DemoSeeder, pet: DemoPet): Promise<void> {
  for (const [dayOffset, weightKg] of pet.weights) {
    await seeder.insertRow('pet_weights', {
      pet_id: getDemoId(pet.key),
      measured_on: seeder.getDate(dayOffset),
      weight_kg: weightKg,
    });
  }
}

async function seedPhotos(
  seeder: DemoSeeder,
  { key, ownerKey, photoFileNames = [] }: DemoPet,
): Promise<void> {
  for (const [index, fileName] of photoFileNames.entries()) {
    await seeder.insertRow('pet_photos', {
      id: getDemoId(fileName),
      pet_id: getDemoId(key),
      path: await seeder.insertImage(getDemoId(ownerKey), 'pet', fileName),
      sort_order: index,
    });
  }
}
