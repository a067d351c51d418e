import { PAGE_QUERY_LIMIT } from '../paging.js';
import type { Queryable } from './database.js';

/** Two statements that take the same values and select one page of matches, newest first. */
export interface SearchStatements {
  /** Tests a fixed number of the newest rows, and stops when the page is full. */
  recentRowsSql: string;
  /** Reads every match from the GIN index, then sorts. */
  allMatchesSql: string;
}

/**
 * A common term fills the page from the newest rows, and a rare term has few matches to sort.
 * The planner cannot make this choice: a prepared statement has one plan for all terms.
 */
export async function runTextSearch<Row>(
  database: Queryable,
  statements: SearchStatements,
  values: unknown[],
): Promise<Row[]> {
  const recentMatches = await database.query<Row>(statements.recentRowsSql, values);
  if (recentMatches.length === PAGE_QUERY_LIMIT) {
    return recentMatches;
  }
  return database.query(statements.allMatchesSql, values);
}
