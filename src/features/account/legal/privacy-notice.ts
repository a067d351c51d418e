import { DELETED_ACCOUNT_NAME } from '@/core/format';

import type { LegalDocument } from './legal-screen';

export const PRIVACY_NOTICE: LegalDocument = {
  title: 'Privacy notice',
  summary:
    'Tailwell stores what you enter so that the app can work. It has no adverts, no analytics and no payment details.',
  sections: [
    {
      title: 'What we store',
      paragraphs: [
        "Your email address, name and notification choices, your phone's time zone and language, and your phone number and city if you give them.",
        'Whatever you add: pets and their records, photos, reminders, bookings, saved vets, reviews, questions, reports and blocks. For a vet, also your profile, licence, hours, answers, articles and visit summaries.',
        'We remove location and camera details from every photo. Our server logs requests, without their contents, so that we can fix faults. It uses your network address to limit abuse.',
      ],
    },
    {
      title: 'What a vet you book sees',
      paragraphs: [
        "The booking shows your name, phone number and reason, and your pet's name, species and whether it has allergies. It stays in the vet's history.",
        "The vet can read that one pet's record while the booking is requested or confirmed, and for 7 days after the visit is completed. Declining or cancelling ends this at once. Your pet's page shows who can read it now.",
      ],
    },
    {
      title: 'What everyone on Tailwell sees',
      paragraphs: [
        "Reviews and questions show your first name. A question also shows its photos and, if you choose a pet, its species, age and weight. It never opens your pet's record.",
        "A verified vet's profile, answers and published articles are public. A licence is checked by moderators and never shown to owners. Moderators also see reported and hidden posts.",
      ],
    },
    {
      title: 'Your location',
      paragraphs: [
        "If you allow it, a search for vets sends your position, rounded to about 100 metres. It isn't saved to your account, and you can choose a city instead. A vet's clinic pin is saved and public.",
        "Maps come from Apple or Google, depending on your phone, so they learn which area you're looking at.",
      ],
    },
    {
      title: 'Emails',
      paragraphs: [
        "We email sign-in codes, and updates about bookings, answers and verification that you haven't seen within 5 minutes. You can turn the updates off in Settings.",
      ],
    },
    {
      title: 'On your phone',
      paragraphs: [
        "The app keeps your drafts, and copies of your records, bookings and articles for reading offline. Signing out removes them. A pet's record is never saved on a vet's phone.",
      ],
    },
    {
      title: 'How long we keep it',
      paragraphs: [
        'Notifications are removed after 90 days, and you are signed out after 90 days without use. Everything else stays until you delete it or your account.',
      ],
    },
    {
      title: 'Exporting and deleting',
      paragraphs: [
        'In Settings you can export your data as one file, or delete your account with its pets, records, articles and photos.',
        `Reviews, questions and answers that you wrote stay, shown as “${DELETED_ACCOUNT_NAME}”. Past bookings, reports and moderation decisions stay without your name. A vet's name stays inside owners' own pet records and visit summaries.`,
      ],
    },
  ],
};
