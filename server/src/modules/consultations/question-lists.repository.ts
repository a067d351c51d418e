import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../platform/database/database.js';
import { runTextSearch, type SearchStatements } from '../../platform/database/text-search.js';
import { PAGE_QUERY_LIMIT } from '../../platform/paging.js';
import { selectVetSummary } from '../vets/vets.repository.js';
import type { QuestionQuery, QuestionSearchQuery, QuestionSummary } from './consultations.schemas.js';

export type ListedQuestion = QuestionSummary & { sortTime: Date };

const EXCERPT_LENGTH = 200;
const RECENT_QUESTION_COUNT = 1500;

// In every statement, $1 to $4 are the result of getPageValues.
// Each (SELECT ...) hides a value from the planner, which therefore reuses its plan. Planning takes a millisecond.
const CURSOR = "((SELECT coalesce($3, 'infinity'::timestamptz)), $4::uuid)";
const IS_IN_CATEGORY = '((SELECT $2::text IS NULL) OR category = (SELECT $2))';
const NEWEST_FIRST = 'ORDER BY sort_time DESC, id DESC';
const IS_VISIBLE_ANSWER =
  'NOT answers.hidden AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = vet_id)';

const QUESTIONS = `
  SELECT id, asker_id, search_vector, created_at AS sort_time FROM questions
  WHERE (created_at, id) < ${CURSOR} AND ${IS_IN_CATEGORY}`;
const ANSWERED_QUESTIONS = `${QUESTIONS} AND answer_count > 0 AND NOT hidden`;

const ANSWERED_PAGE = selectFeedPage(ANSWERED_QUESTIONS);
const OPEN_PAGE = selectPage(`${QUESTIONS} AND status = 'open' AND NOT hidden`);
const ASKED_BY_VIEWER_PAGE = selectPage(`${QUESTIONS} AND asker_id = $1`);
const ANSWERED_BY_VIEWER_PAGE = selectPage(`
  SELECT question_id AS id, asker_id, answers.created_at AS sort_time
  FROM answers JOIN questions ON questions.id = question_id
  WHERE vet_id = (SELECT $1::uuid) AND (answers.created_at, question_id) < ${CURSOR}
    AND NOT questions.hidden AND ${IS_IN_CATEGORY}
    AND NOT EXISTS (
      SELECT FROM answers AS later
      WHERE later.question_id = answers.question_id AND later.vet_id = answers.vet_id
        AND (later.created_at, later.id) > (answers.created_at, answers.id)
    )`);

const MATCHES_SEARCH = 'search_vector @@ (SELECT to_search_query($5))';
const SEARCH_STATEMENTS = createSearchStatements(ANSWERED_QUESTIONS);
// Only a condition without OR can use the index questions_answered_by_category.
const CATEGORY_SEARCH_STATEMENTS = createSearchStatements(`${ANSWERED_QUESTIONS} AND category = (SELECT $2)`);

@Injectable()
export class QuestionListsRepository {
  listAnswered(database: Queryable, viewerId: string, query: QuestionSearchQuery): Promise<ListedQuestion[]> {
    const values = getPageValues(viewerId, query);
    if (query.search) {
      const statements = query.category ? CATEGORY_SEARCH_STATEMENTS : SEARCH_STATEMENTS;
      return runTextSearch(database, statements, [...values, query.search]);
    }
    return database.query(ANSWERED_PAGE, values);
  }

  listOpen(database: Queryable, vetId: string, query: QuestionQuery): Promise<ListedQuestion[]> {
    return database.query(OPEN_PAGE, getPageValues(vetId, query));
  }

  listAskedByOwner(database: Queryable, ownerId: string, query: QuestionQuery): Promise<ListedQuestion[]> {
    return database.query(ASKED_BY_VIEWER_PAGE, getPageValues(ownerId, query));
  }

  /** Sorted by the time of the vet's latest answer. */
  listAnsweredByVet(database: Queryable, vetId: string, query: QuestionQuery): Promise<ListedQuestion[]> {
    return database.query(ANSWERED_BY_VIEWER_PAGE, getPageValues(vetId, query));
  }
}

function createSearchStatements(candidatesSql: string): SearchStatements {
  return {
    recentRowsSql: selectFeedPage(`
      SELECT * FROM (${candidatesSql} ${NEWEST_FIRST} LIMIT ${RECENT_QUESTION_COUNT}) AS recent
      WHERE ${MATCHES_SEARCH}`),
    // OFFSET 0 plans the subquery without the outer LIMIT.
    allMatchesSql: selectFeedPage(`${candidatesSql} AND ${MATCHES_SEARCH} ${NEWEST_FIRST} OFFSET 0`),
  };
}

/** Like selectPage, but omits a question whose answers are all by vets that the viewer blocked. */
function selectFeedPage(candidatesSql: string): string {
  return selectPage(`
    SELECT * FROM (${candidatesSql}) AS feed
    WHERE NOT EXISTS (SELECT FROM blocks WHERE blocker_id = $1)
       OR (SELECT count(*) > 0 FROM answers WHERE question_id = feed.id AND ${IS_VISIBLE_ANSWER})`);
}

/** Selects the summaries of the first page of `candidatesSql`, without posts of accounts that the viewer blocked. */
function selectPage(candidatesSql: string): string {
  return `
    WITH page AS (
      SELECT id, sort_time FROM (${candidatesSql}) AS candidates
      WHERE NOT EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = asker_id)
      ${NEWEST_FIRST} LIMIT ${PAGE_QUERY_LIMIT}
    )
    SELECT id, sort_time, title, category, pet_snapshot, photo_paths, status, hidden, created_at, top_answer,
           left(body, ${EXCERPT_LENGTH}) AS excerpt, coalesce(visible_answer_count, 0) AS answer_count
    FROM page
    JOIN questions USING (id)
    LEFT JOIN LATERAL (
      SELECT count(*) OVER () AS visible_answer_count,
             json_build_object(
               'vet', ${selectVetSummary('answers.vet_id')},
               'excerpt', left(answers.body, ${EXCERPT_LENGTH}),
               'isHelpful', answers.id IS NOT DISTINCT FROM helpful_answer_id
             ) AS top_answer
      FROM answers
      WHERE question_id = questions.id AND ${IS_VISIBLE_ANSWER}
      ORDER BY answers.id = helpful_answer_id DESC, answers.created_at, answers.id
      LIMIT 1
    ) AS visible_answers ON true
    ${NEWEST_FIRST}`;
}

function getPageValues(viewerId: string, { category, cursor }: QuestionQuery): unknown[] {
  return [viewerId, category, cursor?.[0], cursor?.[1]];
}
