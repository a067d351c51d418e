import { getPublicOwnerName } from '../accounts/public-name.js';
import type { Post, PostAuthor, PostRow } from './posts.schemas.js';

export function getAuthorName(author: Omit<PostAuthor, 'id'> | null): string {
  return author?.role === 'vet' ? author.name : getPublicOwnerName(author?.name ?? null);
}

export function createPostView(post: PostRow): Post {
  return { ...post, authorName: getAuthorName(post.author) };
}
