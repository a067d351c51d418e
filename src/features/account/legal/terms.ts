import type { LegalDocument } from './legal-screen';

export const TERMS: LegalDocument = {
  title: 'Terms of use',
  summary: 'Tailwell connects pet owners and vets, free of charge. By using it you accept these terms.',
  sections: [
    {
      title: 'Not for emergencies',
      paragraphs: [
        "If your pet needs help now, call a clinic. Answers and articles are general advice from a vet who hasn't examined your pet, and a question may go unanswered.",
      ],
    },
    {
      title: 'Bookings',
      paragraphs: [
        "Booking is free, and Tailwell takes no payment. You pay the clinic for the visit. A vet's fee note is only a guide, and the vet is responsible for the care they give.",
        "A visit is confirmed once the vet accepts it. A request expires after 24 hours, or at its start time if that's sooner. You can have 3 open bookings at a time.",
        'Either side can cancel a confirmed visit until 2 hours before it starts. After that, please phone.',
      ],
    },
    {
      title: 'Reminders',
      paragraphs: [
        "Alerts depend on your phone's settings and can be late or missed. Don't rely on them alone for essential medication.",
      ],
    },
    {
      title: 'What you post',
      paragraphs: [
        'Your words and photos remain yours, and you allow Tailwell to show them as the privacy notice describes. You can ask 5 questions in 24 hours, and review each completed visit once.',
        "Questions, answers and reviews can't be edited or withdrawn, so leave out personal details. Don't post anything abusive, misleading or promotional, or anything that isn't yours to share.",
      ],
    },
    {
      title: 'If you are a vet',
      paragraphs: [
        'You must hold a valid licence and keep your profile and hours accurate. A moderator checks your licence before you can take bookings, answer or publish, and again if you change your name or licence.',
        "Use an owner's details and a pet's record only to care for that pet.",
      ],
    },
    {
      title: 'Moderation',
      paragraphs: [
        "You can report someone's post or block its author. Moderators can hide a post or withdraw a vet's verification, and the person affected is told why.",
      ],
    },
    {
      title: 'Leaving',
      paragraphs: [
        'You can delete your account in Settings at any time. A vet must first cancel any confirmed future visits.',
      ],
    },
  ],
};
