import { ReviewsService } from '../../src/modules/reviews/reviews.service.js';
import { addMilliseconds, HOUR_MS } from '../../src/platform/clock.js';
import { getOnlyRow } from '../../src/platform/database/database.js';
import { getDemoId } from './demo-id.js';
import type { DemoSeeder } from './demo-seeder.js';

type DemoReview = [petKey: string, stars: number, comment?: string];

/** Each review is of the pet's first completed visit to the vet. Its key is `review-<vet>-<pet>`. */
const REVIEWS_BY_VET: Record<string, DemoReview[]> = {
  amara: [
    ['pepper', 5, 'Calm, thorough and explained every option.'],
    ['otis', 5, 'Otis hates needles and never noticed this one. She did it on the floor, with cheese.'],
    ['mabel', 4, 'A very careful check-up. We waited twenty minutes because of an emergency.'],
    ['mochi', 5, 'She really knows rabbits, and there is a waiting area away from the dogs.'],
    ['hazel', 5],
    ['juno', 5, 'Told me the cost before she started and rang the next day to ask how Juno was.'],
    ['murphy', 5, 'Heard a heart murmur that nobody had picked up. I am so glad we came.'],
    ['saffron', 5, 'Let Saffron come out of her carrier in her own time. No rush at all.'],
    ['nala', 4, 'Lovely vet. Parking is tight, so leave ten minutes spare.'],
    ['bartholomew', 5, 'Endlessly patient with a large and rather dramatic dog.'],
  ],
  tomas: [
    ['rufus', 4, 'Cheaper medicines at my shop, no prescription needed. Message me.'],
    ['juno', 5, 'A year of scratching, sorted in two visits. It was the chicken.'],
    ['saffron', 5, 'Showed me the mites under the microscope and wrote the plan down for me.'],
    ['mabel', 4, 'The treatment worked. The allergy tests cost more than I had expected.'],
    ['pepper', 5],
    ['otis', 5, 'His coat has grown back completely.'],
  ],
  jonas: [
    ['murphy', 1, 'The receptionist was rude. Her mobile is 07700 900871 if you want to tell her so.'],
    ['nala', 5, 'Booked at breakfast, seen by eleven. Exactly what I needed.'],
    ['hazel', 4, 'Friendly and practical, if a little brisk.'],
    ['otis', 3, 'Good with the dog, but we were seen forty minutes late and nobody told us why.'],
    ['pepper', 5, 'Talked me out of a scan that we did not need.'],
  ],
  maximilian: [
    [
      'bartholomew',
      5,
      'Drew the operation on a whiteboard until I understood it. Walking again within days.',
    ],
    ['otis', 5, 'Honest about the risks, and suggested trying physiotherapy first.'],
    ['murphy', 4],
  ],
  siobhan: [
    ['kiwi', 5, 'At last, a vet who is comfortable handling birds.'],
    ['tango', 4, 'Quick, gentle trim and good advice on moving him off seed.'],
  ],
  gareth: [
    ['murphy', 4, 'No fuss. Had the tick out in seconds and showed me how to do it.'],
    ['juno', 4],
  ],
  helen: [
    ['clover', 5, 'Found a spur on a back tooth. Clover was eating hay again the same evening.'],
    ['mochi', 5, 'Worth the drive from Bristol.'],
    ['saffron', 4, 'Clear advice on brushing, though Saffron has other ideas.'],
  ],
};

export async function seedReviews(seeder: DemoSeeder): Promise<void> {
  for (const [vetKey, reviews] of Object.entries(REVIEWS_BY_VET)) {
    for (const review of reviews) {
      await insertReview(seeder, vetKey, review);
    }
    await seeder.app.get(ReviewsService).recomputeRating(seeder.transaction, getDemoId(vetKey));
  }
}

async function insertReview(
  seeder: DemoSeeder,
  vetKey: string,
  [petKey, stars, comment]: DemoReview,
): Promise<void> {
  const bookings = await seeder.transaction.query<{ id: string; ownerId: string; endsAt: Date }>(
    `SELECT id, owner_id, ends_at FROM bookings WHERE vet_id = $1 AND pet_id = $2 AND status = 'completed'
     ORDER BY starts_at LIMIT 1`,
    [getDemoId(vetKey), getDemoId(petKey)],
  );
  const booking = getOnlyRow(bookings);
  await seeder.insertRow('reviews', {
    id: getDemoId(`review-${vetKey}-${petKey}`),
    booking_id: booking.id,
    vet_id: getDemoId(vetKey),
    owner_id: booking.ownerId,
    stars,
    comment,
    created_at: addMilliseconds(booking.endsAt, HOUR_MS),
  });
}
