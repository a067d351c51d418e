import type { Category } from '../../src/modules/articles/articles.schemas.js';

interface DemoAnswer {
  vetKey: string;
  hoursAgo: number;
  body: string;
  isHelpful?: boolean;
}

export interface DemoQuestion {
  key: string;
  askerKey: string;
  petKey?: string;
  category: Category;
  hoursAgo: number;
  title: string;
  body: string;
  photoFileNames?: string[];
  isClosed?: boolean;
  answers: DemoAnswer[];
}

export const DEMO_QUESTIONS: DemoQuestion[] = [
  {
    key: 'question-thirst',
    askerKey: 'maya',
    petKey: 'miso',
    category: 'diseases',
    hoursAgo: 2,
    title: 'Drinking far more water than usual',
    body: 'For two weeks she has emptied her bowl twice a day. She eats normally but feels lighter.',
    answers: [
      {
        vetKey: 'amara',
        hoursAgo: 1,
        isHelpful: true,
        body: 'A lasting change in thirst deserves a blood and urine test this week, at any age. Measure what she drinks each day until then and bring the figures.',
      },
      {
        vetKey: 'tomas',
        hoursAgo: 0.7,
        body: 'Agreed. Keep water available, and go today if she stops eating or vomits.',
      },
    ],
  },
  {
    key: 'question-hay',
    askerKey: 'zoe',
    petKey: 'hazel',
    category: 'nutrition',
    hoursAgo: 27,
    title: 'How much hay is enough?',
    body: 'She finishes her pellets at once but only picks at her hay. How much should she be getting through?',
    answers: [
      {
        vetKey: 'priya',
        hoursAgo: 24,
        body: 'A bundle about the size of her body every day, always within reach. Cut the pellets gradually to a tablespoon per kilogram, and most rabbits turn to the hay.\n\nIf she still avoids it, have her back teeth checked. A rabbit that stops eating or passing droppings needs a vet at once.',
      },
    ],
  },
  {
    key: 'question-paw-licking',
    askerKey: 'ben',
    petKey: 'rufus',
    category: 'grooming',
    hoursAgo: 52,
    title: 'Licking his paws after every walk',
    body: 'The fur between his toes has turned a rusty brown, and the skin looks pink. He does not limp. Should I be washing them?',
    answers: [
      {
        vetKey: 'tomas',
        hoursAgo: 49,
        isHelpful: true,
        body: 'The brown is saliva staining, so the itch has been there a while. Rinse his paws in lukewarm water after walks and dry well between the toes.\n\nSeveral itchy paws usually point to an allergy, often with yeast on top, and a quick skin sample will tell. If it is one paw, have it checked for a grass seed within a day or two.',
      },
      {
        vetKey: 'edward',
        hoursAgo: 30,
        body: 'I sell my own paw balm for exactly this. Ring my clinic and quote PAWS20 for 20% off a three-month supply.',
      },
    ],
  },
  {
    key: 'question-late-booster',
    askerKey: 'daniel',
    petKey: 'pepper',
    category: 'vaccination',
    hoursAgo: 100,
    title: 'His booster is two months late. Do we start again?',
    body: 'We moved house and I missed the date. He has had every booster until now, and goes into the garden most days.',
    answers: [
      {
        vetKey: 'jonas',
        hoursAgo: 97,
        isHelpful: true,
        body: 'Probably not. With a full history, two months late usually means a single booster as normal. It depends on the brand, so take his vaccination card, and mention that he goes outside so that leukaemia cover is included.',
      },
    ],
  },
  {
    key: 'question-night-pacing',
    askerKey: 'alexandria',
    petKey: 'bartholomew',
    category: 'behaviour',
    hoursAgo: 150,
    title:
      'My elderly retriever has started pacing the hallway in the middle of the night and sometimes seems lost in the kitchen',
    body: 'It began about a month ago. He sleeps most of the day, then wanders from two in the morning. Twice I have found him waiting at the hinge side of the door. Is this just old age?',
    answers: [
      {
        vetKey: 'maximilian',
        hoursAgo: 140,
        isHelpful: true,
        body: 'Please do not put it down to age alone. Sore joints, failing sight and cognitive decline can all look like this, and each can be helped. Film an episode and book an examination with blood tests.',
      },
      {
        vetKey: 'amara',
        hoursAgo: 130,
        body: 'Until then, leave a night light on, keep the furniture where it is and put rugs on slippery floors. Circling, a head tilt or a seizure needs a vet the same day.',
      },
    ],
  },
  {
    key: 'question-tick',
    askerKey: 'maya',
    petKey: 'biscuit',
    category: 'first_aid',
    hoursAgo: 500,
    title: 'What is the safe way to remove a tick?',
    body: 'I found one behind his ear after a walk in the woods. A neighbour says to smother it in petroleum jelly.',
    isClosed: true,
    answers: [
      {
        vetKey: 'helen',
        hoursAgo: 499,
        isHelpful: true,
        body: 'Skip the jelly: it only leaves the tick attached for longer. Slide a tick hook under it, close to the skin, and twist gently until it lets go. Do not squeeze the body.\n\nWash the spot, and see a vet if it swells, or if he is lame, feverish or off his food in the coming weeks.',
      },
    ],
  },
  {
    key: 'question-left-alone',
    askerKey: 'maya',
    petKey: 'biscuit',
    category: 'behaviour',
    hoursAgo: 30,
    title: 'Howling when we leave for work',
    body: 'Our neighbour says he howls for the first half hour after we go. He has a good run beforehand and is completely relaxed while we are home. What can we try?',
    photoFileNames: ['biscuit-sofa.png', 'biscuit-park.png'],
    answers: [],
  },
  {
    key: 'question-seed-diet',
    askerKey: 'aisha',
    petKey: 'kiwi',
    category: 'nutrition',
    hoursAgo: 0.4,
    title: 'Moving a budgie from seed to pellets',
    body: 'He throws every pellet out of the dish and waits for millet. How do I change his diet without him going hungry?',
    answers: [],
  },
  {
    key: 'question-tortoise-beak',
    askerKey: 'oliver',
    petKey: 'sheldon',
    category: 'grooming',
    hoursAgo: 5,
    title: 'Does an overgrown beak need trimming?',
    body: 'The top of his beak now hangs a few millimetres over the bottom. He goes to his weeds, but drops most of what he picks up.',
    answers: [],
  },
  {
    key: 'question-puppies-for-sale',
    askerKey: 'ben',
    category: 'behaviour',
    hoursAgo: 40,
    title: 'Labrador puppies ready next week',
    body: 'A friend has six puppies for sale, £900 each. Lovely temperament. Reply here if you know anyone who is interested.',
    answers: [],
  },
];
