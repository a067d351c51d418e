import { Injectable } from '@nestjs/common';
import { getOnlyRow, type Queryable, type Transaction } from '../../platform/database/database.js';
import type { ImagePurpose } from './images.schemas.js';

export interface ImageReference {
  path: string;
  uploaderId: string;
  purpose: ImagePurpose;
}

@Injectable()
export class ImagesRepository {
  async insertImage(database: Queryable, image: ImageReference, now: Date): Promise<void> {
    await database.query(
      'INSERT INTO images (path, uploader_id, purpose, created_at) VALUES ($1, $2, $3, $4)',
      [image.path, image.uploaderId, image.purpose, now],
    );
  }

  async hasUnattachedImage(database: Queryable, path: string): Promise<boolean> {
    const rows = await database.query("SELECT FROM images WHERE path = $1 AND status = 'uploaded'", [path]);
    return rows.length > 0;
  }

  async countUnattachedImages(database: Queryable, uploaderId: string): Promise<number> {
    const rows = await database.query<{ count: number }>(
      "SELECT count(*) FROM images WHERE uploader_id = $1 AND status = 'uploaded'",
      [uploaderId],
    );
    return getOnlyRow(rows).count;
  }

  async listPathsByUploader(database: Queryable, uploaderId: string): Promise<string[]> {
    const rows = await database.query<{ path: string }>('SELECT path FROM images WHERE uploader_id = $1', [
      uploaderId,
    ]);
    return rows.map((row) => row.path);
  }

  /** Returns false when no unattached image matches all three fields. */
  async markAttached(transaction: Transaction, image: ImageReference): Promise<boolean> {
    const rows = await transaction.query(
      `UPDATE images SET status = 'attached'
       WHERE path = $1 AND uploader_id = $2 AND purpose = $3 AND status = 'uploaded'
       RETURNING path`,
      [image.path, image.uploaderId, image.purpose],
    );
    return rows.length > 0;
  }

  async markDeleted(database: Queryable, paths: string[]): Promise<void> {
    await database.query("UPDATE images SET status = 'deleted' WHERE path = ANY($1)", [paths]);
  }

  /** Also returns the paths that were marked earlier and still have a row. */
  async markUnattachedDeleted(database: Queryable, createdBefore: Date): Promise<string[]> {
    const rows = await database.query<{ path: string }>(
      `UPDATE images SET status = 'deleted'
       WHERE status <> 'attached' AND (status = 'deleted' OR created_at < $1)
       RETURNING path`,
      [createdBefore],
    );
    return rows.map((row) => row.path);
  }

  async deleteImages(database: Queryable, paths: string[]): Promise<void> {
    await database.query('DELETE FROM images WHERE path = ANY($1)', [paths]);
  }
}
