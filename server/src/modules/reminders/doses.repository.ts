import { Injectable } from '@nestjs/common';
import type { Queryable, Transaction } from '../../platform/database/database.js';
import type { CourseDose } from './dose-schedule.js';
import type { CourseRow } from './doses.schemas.js';

interface DoseFilter {
  prescriptionId: string;
  firstDate: string;
  lastDate: string;
}

/** A condition on `prescriptions`. A prescription whose dose times were removed keeps its log. */
export const HAS_DOSE_LOG =
  "(dose_times <> '{}' OR EXISTS (SELECT FROM doses WHERE prescription_id = prescriptions.id))";

const SELECT_COURSES = `
  SELECT prescriptions.id AS prescription_id, pet_id, pets.name AS pet_name, drug, dose, start_on, end_on,
         CASE WHEN dose_times <> '{}' THEN end_on
              ELSE (SELECT max(due_on) FROM doses WHERE prescription_id = prescriptions.id) END AS last_dose_on
  FROM prescriptions JOIN pets ON pets.id = pet_id
  WHERE ${HAS_DOSE_LOG}`;

@Injectable()
export class DosesRepository {
  async findOwnedCourse(
    database: Queryable,
    ownerId: string,
    prescriptionId: string,
  ): Promise<CourseRow | undefined> {
    const [course] = await database.query<CourseRow>(
      `${SELECT_COURSES} AND prescriptions.id = $1 AND owner_id = $2`,
      [prescriptionId, ownerId],
    );
    return course;
  }

  listOwnerCourses(database: Queryable, ownerId: string, minimumEndOn: string): Promise<CourseRow[]> {
    return database.query(
      `${SELECT_COURSES} AND owner_id = $1 AND coalesce(end_on, 'infinity') >= $2 ORDER BY start_on, prescriptions.id`,
      [ownerId, minimumEndOn],
    );
  }

  listPetCourses(database: Queryable, petId: string): Promise<CourseRow[]> {
    return database.query(`${SELECT_COURSES} AND pet_id = $1 ORDER BY start_on DESC, prescriptions.id`, [
      petId,
    ]);
  }

  listStoredDoses(
    database: Queryable,
    filters: DoseFilter[],
  ): Promise<(CourseDose & { prescriptionId: string })[]> {
    return database.query(
      `SELECT doses.* FROM unnest($1::uuid[], $2::date[], $3::date[]) AS filters (id, first_date, last_date)
       JOIN doses ON prescription_id = filters.id AND due_on BETWEEN first_date AND last_date`,
      [
        filters.map((filter) => filter.prescriptionId),
        filters.map((filter) => filter.firstDate),
        filters.map((filter) => filter.lastDate),
      ],
    );
  }

  async upsertDose(transaction: Transaction, prescriptionId: string, dose: CourseDose): Promise<void> {
    await transaction.query(
      `INSERT INTO doses (prescription_id, due_on, time_of_day, due_at, outcome) VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (prescription_id, due_on, time_of_day) DO UPDATE SET outcome = excluded.outcome`,
      [prescriptionId, dose.dueOn, dose.timeOfDay, dose.dueAt, dose.outcome],
    );
  }

  async insertDosesIfAbsent(
    transaction: Transaction,
    prescriptionId: string,
    doses: CourseDose[],
  ): Promise<void> {
    await transaction.query(
      `INSERT INTO doses (prescription_id, due_on, time_of_day, due_at)
       SELECT $1, * FROM unnest($2::date[], $3::text[], $4::timestamptz[])
       ON CONFLICT DO NOTHING`,
      [
        prescriptionId,
        doses.map((dose) => dose.dueOn),
        doses.map((dose) => dose.timeOfDay),
        doses.map((dose) => dose.dueAt),
      ],
    );
  }

  /** Deletes the doses without an outcome that are after `now` or outside the prescription's dates. */
  async deleteObsoleteDoses(transaction: Transaction, prescriptionId: string, now: Date): Promise<void> {
    await transaction.query(
      `DELETE FROM doses USING prescriptions
       WHERE prescription_id = $1 AND prescriptions.id = $1 AND outcome IS NULL
         AND (due_at > $2 OR due_on < start_on OR due_on > end_on)`,
      [prescriptionId, now],
    );
  }
}
