import type { Account } from '@/core/api';
import { DELETED_ACCOUNT_NAME } from '@/core/format';

interface DeletionEffects {
  deletedItems: string[];
  retainedItems: string[];
}

/** Describes what the server's AccountDeletionService and the schema's foreign keys do. */
export const DELETION_EFFECTS_BY_ROLE: Record<Account['role'], DeletionEffects> = {
  owner: {
    deletedItems: [
      'Your name, email, phone and city',
      'Your pets, their records and your reminders',
      'Every photo you added, including those in questions',
      'Upcoming bookings: we cancel them and tell the vet',
    ],
    retainedItems: [
      `Your reviews and questions, shown as “${DELETED_ACCOUNT_NAME}”`,
      "The dates of your bookings in the vet's history, without your name, pet or reason",
    ],
  },
  vet: {
    deletedItems: [
      'Your email, profile, licence and photos',
      'Your hours, articles, rating and reviews',
      'Open requests: we decline them and tell the owner',
    ],
    retainedItems: [
      `Your answers and owners' past bookings, shown as “${DELETED_ACCOUNT_NAME}”`,
      "Visit summaries you sent, and your name inside owners' own pet records",
    ],
  },
};
