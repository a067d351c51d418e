import { insertDemoAccount } from './accounts.js';
import { getDemoId } from './demo-id.js';
import type { DemoSeeder } from './demo-seeder.js';

/** Owners who only fill the vets' agendas and reviews. A key is the lower-cased first name or pet name. */
const OTHER_OWNERS = [
  { firstName: 'Harriet', lastName: 'Cole', petName: 'Mabel', species: 'dog', breed: 'Whippet' },
  { firstName: 'Kwame', lastName: 'Mensah', petName: 'Nala', species: 'cat', breed: 'Bengal' },
  { firstName: 'Sofia', lastName: 'Marques', petName: 'Tango', species: 'bird', breed: 'Cockatiel' },
  { firstName: 'Liam', lastName: "O'Connell", petName: 'Murphy', species: 'dog', breed: 'Border Collie' },
  { firstName: 'Yuki', lastName: 'Tanaka', petName: 'Mochi', species: 'rabbit', breed: 'Lionhead' },
  { firstName: 'Grace', lastName: 'Whitfield', petName: 'Otis', species: 'dog', breed: 'Dachshund' },
  { firstName: 'Imran', lastName: 'Siddiqui', petName: 'Saffron', species: 'cat', breed: 'Maine Coon' },
  { firstName: 'Freya', lastName: 'Holm', petName: 'Juno', species: 'dog', breed: 'Cocker Spaniel' },
];

export async function seedOtherOwners(seeder: DemoSeeder): Promise<void> {
  for (const [index, { firstName, lastName, petName, species, breed }] of OTHER_OWNERS.entries()) {
    const owner = { key: firstName.toLowerCase(), name: `${firstName} ${lastName}` };
    await insertDemoAccount(seeder, owner, { role: 'owner', phone: `07700 900${451 + index}` });
    await seeder.insertRow('pets', {
      id: getDemoId(petName.toLowerCase()),
      owner_id: getDemoId(owner.key),
      name: petName,
      species,
      breed,
      sex: 'unknown',
      created_at: seeder.getInstant(-400, '12:00'),
    });
  }
}
