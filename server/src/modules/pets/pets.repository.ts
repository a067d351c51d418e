import { Injectable } from '@nestjs/common';
import type { Queryable, Transaction } from '../../platform/database/database.js';
import type { CreatePetRequest, Pet } from './pets.schemas.js';

type NewPet = CreatePetRequest & Pick<Pet, 'id' | 'ownerId' | 'sex' | 'isBirthDateEstimated' | 'createdAt'>;

/** A scalar subquery for a statement that has `pets` in scope. */
export const PET_COVER_PHOTO_PATH =
  '(SELECT path FROM pet_photos WHERE pet_id = pets.id ORDER BY sort_order LIMIT 1)';

const PET_COLUMNS = `
  id, owner_id, name, species, breed, sex, birth_date, is_birth_date_estimated,
  allergies, microchip_no, notes, created_at,
  ${PET_COVER_PHOTO_PATH} AS cover_photo_path,
  (SELECT weight_kg FROM pet_weights WHERE pet_id = pets.id ORDER BY measured_on DESC LIMIT 1) AS weight_kg,
  (SELECT min(next_due_on) FROM current_vaccinations WHERE pet_id = pets.id) AS next_vaccination_due_on`;

@Injectable()
export class PetsRepository {
  async findPet(database: Queryable, petId: string): Promise<Pet | undefined> {
    const [pet] = await database.query<Pet>(`SELECT ${PET_COLUMNS} FROM pets WHERE id = $1`, [petId]);
    return pet;
  }

  listPets(database: Queryable, ownerId: string): Promise<Pet[]> {
    return database.query(`SELECT ${PET_COLUMNS} FROM pets WHERE owner_id = $1 ORDER BY created_at, name`, [
      ownerId,
    ]);
  }

  async insertPet(transaction: Transaction, pet: NewPet): Promise<void> {
    await transaction.query(
      `INSERT INTO pets (id, name, species, breed, sex, birth_date, is_birth_date_estimated,
                         allergies, microchip_no, notes, owner_id, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)`,
      [pet.id, ...getDetailValues(pet), pet.ownerId, pet.createdAt],
    );
  }

  async updatePet(transaction: Transaction, pet: Pet): Promise<void> {
    await transaction.query(
      `UPDATE pets
       SET name = $2, species = $3, breed = $4, sex = $5, birth_date = $6, is_birth_date_estimated = $7,
           allergies = $8, microchip_no = $9, notes = $10
       WHERE id = $1`,
      [pet.id, ...getDetailValues(pet)],
    );
  }

  async deletePet(transaction: Transaction, petId: string): Promise<void> {
    await transaction.query('DELETE FROM pets WHERE id = $1', [petId]);
  }
}

function getDetailValues(pet: NewPet): unknown[] {
  return [
    pet.name,
    pet.species,
    pet.breed,
    pet.sex,
    pet.birthDate,
    pet.isBirthDateEstimated,
    pet.allergies,
    pet.microchipNo,
    pet.notes,
  ];
}
