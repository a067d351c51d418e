import { Injectable } from '@nestjs/common';
import { getOnlyRow, type Queryable, type Transaction } from '../../platform/database/database.js';
import type { Question } from './consultations.schemas.js';

export interface StoredQuestion extends Omit<
  Question,
  'askerName' | 'isAskerDeleted' | 'isOwn' | 'answers' | 'permissions'
> {
  askerId: string | null;
  askerFullName: string | null;
  /** Excludes hidden answers. */
  answerCount: number;
}

type NewQuestion = Omit<
  StoredQuestion,
  'askerFullName' | 'answerCount' | 'status' | 'helpfulAnswerId' | 'hidden'
>;

const QUESTION_COLUMNS = `
  id, asker_id, pet_id, pet_snapshot, category, title, body, photo_paths, status, helpful_answer_id, hidden,
  answer_count, created_at, (SELECT name FROM accounts WHERE accounts.id = asker_id) AS asker_full_name`;

const SELECT_QUESTION = `SELECT ${QUESTION_COLUMNS} FROM questions WHERE id = $1`;

@Injectable()
export class QuestionsRepository {
  async findQuestion(database: Queryable, questionId: string): Promise<StoredQuestion | undefined> {
    const [question] = await database.query<StoredQuestion>(SELECT_QUESTION, [questionId]);
    return question;
  }

  /** Serializes writes to the question and its answers. Take it after any account or vet profile lock. */
  async lockQuestion(transaction: Transaction, questionId: string): Promise<StoredQuestion | undefined> {
    const [question] = await transaction.query<StoredQuestion>(`${SELECT_QUESTION} FOR NO KEY UPDATE`, [
      questionId,
    ]);
    return question;
  }

  /** Returns the creation times of the asker's `limit` latest questions, newest first. */
  async listLatestCreationTimes(database: Queryable, askerId: string, limit: number): Promise<Date[]> {
    const rows = await database.query<{ createdAt: Date }>(
      'SELECT created_at FROM questions WHERE asker_id = $1 ORDER BY created_at DESC LIMIT $2',
      [askerId, limit],
    );
    return rows.map((row) => row.createdAt);
  }

  async insertQuestion(transaction: Transaction, question: NewQuestion): Promise<StoredQuestion> {
    const rows = await transaction.query<StoredQuestion>(
      `INSERT INTO questions (id, asker_id, pet_id, pet_snapshot, category, title, body, photo_paths, created_at, status)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, 'open')
       RETURNING ${QUESTION_COLUMNS}`,
      [
        question.id,
        question.askerId,
        question.petId,
        question.petSnapshot,
        question.category,
        question.title,
        question.body,
        question.photoPaths,
        question.createdAt,
      ],
    );
    return getOnlyRow(rows);
  }

  async updateQuestionState(transaction: Transaction, question: StoredQuestion): Promise<void> {
    await transaction.query(
      'UPDATE questions SET status = $2, helpful_answer_id = $3, hidden = $4 WHERE id = $1',
      [question.id, question.status, question.helpfulAnswerId, question.hidden],
    );
  }

  /** Recomputes `answer_count` and `search_vector`, which the public feed reads. */
  async refreshFeedColumns(transaction: Transaction, questionId: string): Promise<void> {
    await transaction.query(
      `UPDATE questions
       SET (answer_count, search_vector) = (
         SELECT count(*), to_search_vector(
           concat_ws(' ', pet_snapshot ->> 'species', title, questions.body, string_agg(answers.body, ' '))
         )
         FROM answers WHERE question_id = $1 AND NOT answers.hidden
       )
       WHERE id = $1`,
      [questionId],
    );
  }

  async clearPetsAndPhotos(transaction: Transaction, askerId: string): Promise<void> {
    await transaction.query(
      "UPDATE questions SET pet_id = NULL, pet_snapshot = NULL, photo_paths = '{}' WHERE asker_id = $1",
      [askerId],
    );
  }
}
