import { insertDemoAccount } from './accounts.js';
import type { DemoSeeder } from './demo-seeder.js';
import { insertDemoPet } from './pets.js';

/** Owners who only fill the vets' agendas and reviews. A pet's key is its lower-cased name. */
const OTHER_OWNERS = [
  {
    owner: { key: 'harriet', name: 'Harriet Cole' },
    pet: { name: 'Mabel', species: 'dog', breed: 'Whippet', sex: 'female' },
    ageInDays: 1910,
    weightKg: 12.1,
  },
  {
    owner: { key: 'kwame', name: 'Kwame Mensah' },
    pet: { name: 'Nala', species: 'cat', breed: 'Bengal', sex: 'female' },
    ageInDays: 3720,
    weightKg: 3.9,
  },
  {
    owner: { key: 'sofia', name: 'Sofia Marques' },
    pet: { name: 'Tango', species: 'bird', breed: 'Cockatiel', sex: 'male' },
    ageInDays: 1340,
    weightKg: 0.092,
  },
  {
    owner: { key: 'liam', name: "Liam O'Connell" },
    pet: { name: 'Murphy', species: 'dog', breed: 'Border Collie', sex: 'male' },
    ageInDays: 2480,
    weightKg: 19.4,
  },
  {
    owner: { key: 'yuki', name: 'Yuki Tanaka' },
    pet: { name: 'Mochi', species: 'rabbit', breed: 'Lionhead', sex: 'female' },
    ageInDays: 760,
    weightKg: 1.4,
  },
  {
    owner: { key: 'grace', name: 'Grace Whitfield' },
    pet: { name: 'Otis', species: 'dog', breed: 'Dachshund', sex: 'male' },
    ageInDays: 2230,
    weightKg: 9.6,
  },
  {
    owner: { key: 'imran', name: 'Imran Siddiqui' },
    pet: { name: 'Saffron', species: 'cat', breed: 'Maine Coon', sex: 'female' },
    ageInDays: 1490,
    weightKg: 5.7,
  },
  {
    owner: { key: 'freya', name: 'Freya Holm' },
    pet: { name: 'Juno', species: 'dog', breed: 'Cocker Spaniel', sex: 'female' },
    ageInDays: 1080,
    weightKg: 12.8,
  },
];

export async function seedOtherOwners(seeder: DemoSeeder): Promise<void> {
  for (const [index, { owner, pet, ageInDays, weightKg }] of OTHER_OWNERS.entries()) {
    await insertDemoAccount(seeder, owner, { role: 'owner', phone: `07700 900${451 + index}` });
    await insertDemoPet(seeder, seeder.getInstant(-400, '12:00'), {
      key: pet.name.toLowerCase(),
      ownerKey: owner.key,
      ageInDays,
      columns: pet,
      weights: [[-30, weightKg]],
    });
  }
}
