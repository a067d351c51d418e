/** Every post, under the alias `posts`. A draft article is private, so it is not a post. */
export const POSTS = `(
  SELECT 'review' AS type, id, owner_id AS author_id, ARRAY[owner_id, vet_id] AS involved_account_ids,
         booking_id AS subject_id, hidden, (SELECT name FROM accounts WHERE id = vet_id) AS parent_name,
         NULL::text AS title, comment AS body, stars, '{}'::text[] AS photo_paths
  FROM reviews
  UNION ALL
  SELECT 'question', id, asker_id, ARRAY[asker_id],
         id, hidden, NULL,
         title, body, NULL, photo_paths
  FROM questions
  UNION ALL
  SELECT 'answer', id, vet_id, ARRAY[vet_id],
         question_id, hidden, (SELECT title FROM questions WHERE id = question_id),
         NULL, body, NULL, '{}'
  FROM answers
  UNION ALL
  SELECT 'article', id, vet_id, ARRAY[vet_id],
         id, status = 'hidden', NULL,
         title, body, NULL, array_remove(ARRAY[cover_path], NULL)
  FROM articles WHERE status <> 'draft'
) AS posts`;

/** A subquery that gives the PostRow with the type and id in the two SQL expressions, or NULL. */
export function selectPost(typeExpression: string, idExpression: string): string {
  return `(
    SELECT json_build_object(
      'type', posts.type, 'id', posts.id, 'subjectId', subject_id, 'isHidden', hidden,
      'parentName', parent_name, 'title', title, 'body', body, 'stars', stars, 'photoPaths', photo_paths,
      'involvedAccountIds', array_remove(involved_account_ids, NULL),
      'author', (SELECT json_build_object('id', id, 'name', name, 'role', role) FROM accounts WHERE id = author_id)
    )
    FROM ${POSTS} WHERE posts.type = ${typeExpression} AND posts.id = ${idExpression}
  )`;
}
