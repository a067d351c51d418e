import { createPetSnapshot } from '../../src/modules/consultations/pet-snapshot.js';
import {
  QuestionsRepository,
  type StoredQuestion,
} from '../../src/modules/consultations/questions.repository.js';
import { getDemoId } from './demo-id.js';
import type { DemoSeeder } from './demo-seeder.js';
import { DEMO_QUESTIONS, type DemoQuestion } from './question-texts.js';

export async function seedConsultations(seeder: DemoSeeder): Promise<void> {
  for (const question of DEMO_QUESTIONS) {
    const storedQuestion = await seedQuestion(seeder, question);
    if (question.answers.length > 0) {
      await seedAnswers(seeder, question, storedQuestion);
    }
  }
}

async function seedQuestion(seeder: DemoSeeder, question: DemoQuestion): Promise<StoredQuestion> {
  const askerId = getDemoId(question.askerKey);
  const pet = question.petKey ? await seeder.getPet(question.petKey) : null;
  const photoPaths: string[] = [];
  for (const fileName of question.photoFileNames ?? []) {
    photoPaths.push(await seeder.insertImage(askerId, 'question', fileName));
  }
  return seeder.app.get(QuestionsRepository).insertQuestion(seeder.transaction, {
    ...question,
    id: getDemoId(question.key),
    askerId,
    petId: pet && pet.id,
    petSnapshot: pet && createPetSnapshot(pet, seeder.getDate(0)),
    photoPaths,
    createdAt: seeder.getInstantHoursAgo(question.hoursAgo),
  });
}

async function seedAnswers(
  seeder: DemoSeeder,
  question: DemoQuestion,
  storedQuestion: StoredQuestion,
): Promise<void> {
  const getAnswerId = (vetKey: string): string => getDemoId(`${question.key}-answer-${vetKey}`);
  for (const answer of question.answers) {
    await seeder.insertRow('answers', {
      id: getAnswerId(answer.vetKey),
      question_id: storedQuestion.id,
      vet_id: getDemoId(answer.vetKey),
      body: answer.body,
      created_at: seeder.getInstantHoursAgo(answer.hoursAgo),
    });
  }

  const helpfulAnswer = question.answers.find((answer) => answer.isHelpful);
  const repository = seeder.app.get(QuestionsRepository);
  await repository.updateQuestionState(seeder.transaction, {
    ...storedQuestion,
    status: question.isClosed ? 'closed' : 'answered',
    helpfulAnswerId: helpfulAnswer ? getAnswerId(helpfulAnswer.vetKey) : null,
  });
  await repository.refreshFeedColumns(seeder.transaction, storedQuestion.id);
}
