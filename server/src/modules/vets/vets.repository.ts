import { Injectable } from '@nestjs/common';
import type { Queryable, Transaction } from '../../platform/database/database.js';
import type { SaveVetProfileRequest, VetProfile, VetRating, VetVerification } from './vets.schemas.js';

/** A subquery that gives the VetSummary of the vet in `vetIdColumn` (qualified by its table), or NULL. */
export function selectVetSummary(vetIdColumn: string): string {
  return `(
    SELECT json_build_object(
      'id', summary_account.id, 'name', summary_account.name, 'specialty', summary_profile.specialty,
      'clinicName', summary_profile.clinic_name, 'photoPath', summary_profile.photo_path,
      'isVerified', summary_profile.status = 'verified'
    )
    FROM vet_profiles AS summary_profile
    JOIN accounts AS summary_account ON summary_account.id = summary_profile.account_id
    WHERE summary_profile.account_id = ${vetIdColumn}
  )`;
}

/**
 * The condition on `vet_profiles` for a profile that the account in `viewerParameter` may open. An unverified
 * vet is visible to that vet and, while pending, to the owners who have booked them.
 */
export function createVetVisibilityCondition(viewerParameter: string): string {
  return `(
    vet_profiles.status = 'verified'
    OR vet_profiles.account_id = ${viewerParameter}
    OR (vet_profiles.status = 'pending' AND EXISTS (
      SELECT FROM bookings WHERE owner_id = ${viewerParameter} AND vet_id = vet_profiles.account_id
    ))
  )`;
}

export const VET_PROFILE_COLUMNS = `
  accounts.id, name, specialty, clinic_name, photo_path, status, rejection_reason, submitted_at,
  licence_no, licence_photo_path, clinic_phone, address, lat, lng, vet_profiles.time_zone, fee_note, bio,
  is_auto_accept_enabled, rating_avg, rating_count`;

const SELECT_VET_PROFILE = `
  SELECT ${VET_PROFILE_COLUMNS} FROM vet_profiles JOIN accounts ON accounts.id = account_id
  WHERE account_id = $1`;

@Injectable()
export class VetsRepository {
  async findVetProfile(database: Queryable, vetId: string): Promise<VetProfile | undefined> {
    const [profile] = await database.query<VetProfile>(SELECT_VET_PROFILE, [vetId]);
    return profile;
  }

  async lockVetProfile(transaction: Transaction, vetId: string): Promise<VetProfile | undefined> {
    const [profile] = await transaction.query<VetProfile>(
      `${SELECT_VET_PROFILE} FOR NO KEY UPDATE OF vet_profiles`,
      [vetId],
    );
    return profile;
  }

  /**
   * A new profile is pending from `now`. An existing profile keeps its status.
   * search_text also holds the names without apostrophes, so that "obrien" matches "O'Brien".
   */
  async upsertVetProfile(
    transaction: Transaction,
    vetId: string,
    details: SaveVetProfileRequest,
    now: Date,
  ): Promise<void> {
    await transaction.query(
      `INSERT INTO vet_profiles (
         account_id, specialty, licence_no, licence_photo_path, clinic_name, clinic_phone, address, lat, lng,
         time_zone, fee_note, bio, photo_path, submitted_at, status, search_text
       )
       VALUES (
         $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, 'pending',
         (SELECT concat_ws(' ', names, nullif(replace(names, '''', ''), names))
          FROM accounts, normalize_text(name || ' ' || $5) AS names WHERE id = $1)
       )
       ON CONFLICT (account_id) DO UPDATE
       SET specialty = $2, licence_no = $3, licence_photo_path = $4, clinic_name = $5, clinic_phone = $6,
           address = $7, lat = $8, lng = $9, time_zone = $10, fee_note = $11, bio = $12, photo_path = $13,
           search_text = excluded.search_text`,
      [
        vetId,
        details.specialty,
        details.licenceNo,
        details.licencePhotoPath,
        details.clinicName,
        details.clinicPhone,
        details.address,
        details.lat,
        details.lng,
        details.timeZone,
        details.feeNote,
        details.bio,
        details.photoPath,
        now,
      ],
    );
  }

  async markPending(transaction: Transaction, vetId: string, now: Date): Promise<void> {
    await transaction.query(
      "UPDATE vet_profiles SET status = 'pending', rejection_reason = NULL, submitted_at = $2 WHERE account_id = $1",
      [vetId, now],
    );
  }

  async updateVerification(
    transaction: Transaction,
    vetId: string,
    { status, rejectionReason }: VetVerification,
  ): Promise<void> {
    await transaction.query(
      'UPDATE vet_profiles SET status = $2, rejection_reason = $3 WHERE account_id = $1',
      [vetId, status, rejectionReason],
    );
  }

  async updateRating(transaction: Transaction, vetId: string, rating: VetRating): Promise<void> {
    await transaction.query(
      'UPDATE vet_profiles SET rating_avg = $2, rating_count = $3 WHERE account_id = $1',
      [vetId, rating.ratingAvg, rating.ratingCount],
    );
  }

  async updateAutoAccept(database: Queryable, vetId: string, isEnabled: boolean): Promise<void> {
    await database.query('UPDATE vet_profiles SET is_auto_accept_enabled = $2 WHERE account_id = $1', [
      vetId,
      isEnabled,
    ]);
  }
}
