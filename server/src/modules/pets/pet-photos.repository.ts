import { Injectable } from '@nestjs/common';
import type { Queryable, Transaction } from '../../platform/database/database.js';
import type { PetPhoto } from './pet-photos.schemas.js';

@Injectable()
export class PetPhotosRepository {
  listPhotos(database: Queryable, petId: string): Promise<PetPhoto[]> {
    return database.query(
      'SELECT id, path, sort_order FROM pet_photos WHERE pet_id = $1 ORDER BY sort_order',
      [petId],
    );
  }

  async insertPhoto(transaction: Transaction, petId: string, photo: PetPhoto): Promise<void> {
    await transaction.query('INSERT INTO pet_photos (id, pet_id, path, sort_order) VALUES ($1, $2, $3, $4)', [
      photo.id,
      petId,
      photo.path,
      photo.sortOrder,
    ]);
  }

  /** Returns false when the pet has no such photo. */
  async movePhotoToStart(transaction: Transaction, petId: string, photoId: string): Promise<boolean> {
    const rows = await transaction.query(
      `UPDATE pet_photos SET sort_order = (SELECT min(sort_order) - 1 FROM pet_photos WHERE pet_id = $1)
       WHERE pet_id = $1 AND id = $2
       RETURNING id`,
      [petId, photoId],
    );
    return rows.length > 0;
  }

  /** Returns the path of the deleted photo. */
  async deletePhoto(transaction: Transaction, petId: string, photoId: string): Promise<string | undefined> {
    const [photo] = await transaction.query<{ path: string }>(
      'DELETE FROM pet_photos WHERE pet_id = $1 AND id = $2 RETURNING path',
      [petId, photoId],
    );
    return photo?.path;
  }
}
