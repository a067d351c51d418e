import { Injectable } from '@nestjs/common';
import { getOnlyRow, type Queryable, type Transaction } from '../../platform/database/database.js';
import { selectVetSummary } from '../vets/vets.repository.js';
import type { Answer } from './consultations.schemas.js';

type NewAnswer = Omit<Answer, 'vet' | 'hidden'> & { vetId: string };

const ANSWER_COLUMNS = `id, question_id, body, hidden, created_at, ${selectVetSummary('answers.vet_id')} AS vet`;

@Injectable()
export class AnswersRepository {
  /** Includes hidden answers. */
  listAnswers(database: Queryable, questionId: string): Promise<Answer[]> {
    return database.query(`SELECT ${ANSWER_COLUMNS} FROM answers WHERE question_id = $1`, [questionId]);
  }

  /** Omits the answers of blocked vets, and hidden answers that the viewer did not write. */
  listVisibleAnswers(database: Queryable, viewerId: string, questionId: string): Promise<Answer[]> {
    return database.query(
      `SELECT ${ANSWER_COLUMNS} FROM answers
       WHERE question_id = $2 AND (NOT hidden OR vet_id = $1)
         AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = vet_id)
       ORDER BY created_at, id`,
      [viewerId, questionId],
    );
  }

  async isVetBlocked(database: Queryable, blockerId: string, vetId: string): Promise<boolean> {
    const rows = await database.query('SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', [
      blockerId,
      vetId,
    ]);
    return rows.length > 0;
  }

  async findQuestionId(database: Queryable, answerId: string): Promise<string | undefined> {
    const [row] = await database.query<{ questionId: string }>(
      'SELECT question_id FROM answers WHERE id = $1',
      [answerId],
    );
    return row?.questionId;
  }

  async insertAnswer(transaction: Transaction, answer: NewAnswer): Promise<Answer> {
    const rows = await transaction.query<Answer>(
      `INSERT INTO answers (id, question_id, vet_id, body, created_at) VALUES ($1, $2, $3, $4, $5)
       RETURNING ${ANSWER_COLUMNS}`,
      [answer.id, answer.questionId, answer.vetId, answer.body, answer.createdAt],
    );
    return getOnlyRow(rows);
  }

  async updateHiddenFlag(transaction: Transaction, answerId: string, isHidden: boolean): Promise<void> {
    await transaction.query('UPDATE answers SET hidden = $2 WHERE id = $1', [answerId, isHidden]);
  }
}
