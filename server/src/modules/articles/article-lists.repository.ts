import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../platform/database/database.js';
import { runTextSearch, type SearchStatements } from '../../platform/database/text-search.js';
import { type InstantCursor, PAGE_QUERY_LIMIT } from '../../platform/paging.js';
import { ARTICLE_COLUMNS } from './articles.repository.js';
import type { Article, ArticleQuery } from './articles.schemas.js';

export type PublishedArticle = Article & { publishedAt: Date };

const RECENT_ARTICLE_COUNT = 300;

// $1 to $4 are the result of getPageValues. A parameter inside (SELECT ...) lets the planner reuse its plan.
const PUBLISHED_ARTICLES = `
  SELECT * FROM articles
  WHERE status = 'published' AND (published_at, id) < ((SELECT coalesce($3, 'infinity'::timestamptz)), $4::uuid)`;
const NEWEST_FIRST = 'ORDER BY published_at DESC, id DESC';
const MATCHES_SEARCH = 'search_vector @@ (SELECT to_search_query($5))';

const SEARCH_STATEMENTS: SearchStatements = {
  recentRowsSql: selectPage(`
    SELECT * FROM (${PUBLISHED_ARTICLES} ${NEWEST_FIRST} LIMIT ${RECENT_ARTICLE_COUNT}) AS recent
    WHERE ${MATCHES_SEARCH}`),
  // OFFSET 0 plans the subquery without the outer LIMIT.
  allMatchesSql: selectPage(`${PUBLISHED_ARTICLES} AND ${MATCHES_SEARCH} ${NEWEST_FIRST} OFFSET 0`),
};

@Injectable()
export class ArticleListsRepository {
  listPublished(database: Queryable, viewerId: string, query: ArticleQuery): Promise<PublishedArticle[]> {
    const values = getPageValues(viewerId, query);
    if (query.search) {
      return runTextSearch(database, SEARCH_STATEMENTS, [...values, query.search]);
    }
    return database.query(selectPage(PUBLISHED_ARTICLES), values);
  }

  listPublishedByVet(
    database: Queryable,
    viewerId: string,
    vetId: string,
    cursor: InstantCursor,
  ): Promise<PublishedArticle[]> {
    const values = [...getPageValues(viewerId, { cursor }), vetId];
    return database.query(selectPage(`${PUBLISHED_ARTICLES} AND vet_id = $5`), values);
  }

  listOwn(database: Queryable, vetId: string, cursor: InstantCursor): Promise<Article[]> {
    return database.query(
      `SELECT ${ARTICLE_COLUMNS} FROM articles
       WHERE vet_id = $1 AND (updated_at, id) < (coalesce($2, 'infinity'::timestamptz), $3::uuid)
       ORDER BY updated_at DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
      [vetId, cursor?.[0], cursor?.[1]],
    );
  }
}

/** Selects the first page of `candidatesSql` that is in the category and whose authors the viewer may see. */
function selectPage(candidatesSql: string): string {
  return `
    WITH page AS (
      SELECT id FROM (${candidatesSql}) AS candidates
      WHERE ((SELECT $2::text IS NULL) OR category = (SELECT $2))
        AND (SELECT status = 'verified' FROM vet_profiles WHERE account_id = vet_id)
        AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = vet_id)
      ${NEWEST_FIRST} LIMIT ${PAGE_QUERY_LIMIT}
    )
    SELECT ${ARTICLE_COLUMNS} FROM page JOIN articles USING (id) ${NEWEST_FIRST}`;
}

function getPageValues(viewerId: string, { category, cursor }: ArticleQuery): unknown[] {
  return [viewerId, category, cursor?.[0], cursor?.[1]];
}
