import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../platform/database/database.js';
import type { ImagePurpose } from '../images/images.schemas.js';

/** An image, with the state of the record that it is attached to. */
export interface ImageUsage {
  purpose: ImagePurpose;
  uploaderId: string | null;
  isAttached: boolean;
  /** Set for a pet or prescription photo. */
  petId: string | null;
  /** Set for a question photo or an article cover. */
  postStatus: 'draft' | 'published' | 'hidden' | null;
}

@Injectable()
export class ImageAccessRepository {
  async findImageUsage(database: Queryable, path: string): Promise<ImageUsage | undefined> {
    const [usage] = await database.query<ImageUsage>(
      `SELECT purpose, uploader_id, status = 'attached' AS is_attached,
         CASE purpose
           WHEN 'pet' THEN (SELECT pet_id FROM pet_photos WHERE path = $1)
           WHEN 'prescription' THEN (SELECT pet_id FROM prescriptions WHERE photo_path = $1)
         END AS pet_id,
         CASE purpose
           WHEN 'cover' THEN (SELECT status FROM articles WHERE cover_path = $1)
           WHEN 'question' THEN (
             SELECT CASE WHEN hidden THEN 'hidden' ELSE 'published' END
             FROM questions WHERE photo_paths @> ARRAY[$1]
           )
         END AS post_status
       FROM images WHERE path = $1 AND status <> 'deleted'`,
      [path],
    );
    return usage;
  }
}
