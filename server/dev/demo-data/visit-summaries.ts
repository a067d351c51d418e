import { getDemoId } from './demo-id.js';
import type { DemoSeeder } from './demo-seeder.js';

export async function seedVisitSummaries(seeder: DemoSeeder): Promise<void> {
  await seeder.insertRow('visit_summaries', {
    booking_id: getDemoId('biscuit-completed'),
    pet_id: getDemoId('biscuit'),
    visited_on: seeder.getDate(-2),
    note: 'A mild strain in the left hind leg. Keep to short lead walks for ten days, and come back if he starts to limp.',
    weight_kg: 12.4,
    vaccinations: JSON.stringify([
      { name: 'Kennel cough', nextDueOn: seeder.getDate(364), batchNo: 'K7731' },
    ]),
    prescriptions: JSON.stringify([
      { drug: 'Joint supplement', dose: '1 chew', frequency: 'Once a day', endOn: seeder.getDate(27) },
    ]),
  });
  await seeder.insertRow('visit_summaries', {
    booking_id: getDemoId('clover-completed'),
    pet_id: getDemoId('clover'),
    visited_on: seeder.getDate(-41),
    note: 'I filed down a spur on a back tooth. Keep hay as most of the diet, and check again in six months.',
    vaccinations: '[]',
    prescriptions: '[]',
  });
}
