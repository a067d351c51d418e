import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock.js';
import { Database, type Queryable, type Transaction } from '../../platform/database/database.js';
import { createNotFoundError, createValidationError } from '../../platform/errors.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { AccountsService } from '../accounts/accounts.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { getOccurrenceId } from '../notifications/occurrence-id.js';
import {
  type CourseDose,
  type DosePeriod,
  getCoveringDates,
  getDoseStatus,
  getLogPeriod,
  getTodayPeriod,
  listCourseDoses,
} from './dose-schedule.js';
import { DosesRepository } from './doses.repository.js';
import type { CourseRow, DoseLog, RecordDoseRequest } from './doses.schemas.js';
import { findNextOccurrence } from './recurrence.js';
import { RemindersRepository, type StoredReminder } from './reminders.repository.js';

@Injectable()
export class DosesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly repository: DosesRepository,
    private readonly remindersRepository: RemindersRepository,
    private readonly accounts: AccountsService,
    private readonly notifications: NotificationsService,
  ) {}

  async listTodaysDoses(owner: Account): Promise<DoseLog[]> {
    const today = getTodayPeriod(this.clock.now(), owner.timeZone);
    const courses = await this.repository.listOwnerCourses(
      this.database,
      owner.id,
      getCoveringDates(today).firstDate,
    );
    return this.loadLogs(courses, () => today);
  }

  async getDoseLog(ownerId: string, prescriptionId: string): Promise<DoseLog> {
    const course = await this.getOwnedCourse(this.database, ownerId, prescriptionId);
    const [log] = await this.loadLogs([course], getLogPeriod);
    return log ?? { ...course, doses: [] };
  }

  /** Performs no access check. */
  async listDoseLogs(petId: string): Promise<DoseLog[]> {
    return this.loadLogs(await this.repository.listPetCourses(this.database, petId), getLogPeriod);
  }

  recordDose(owner: Account, prescriptionId: string, { dueAt, outcome }: RecordDoseRequest): Promise<void> {
    return this.database.runInTransaction(async (transaction) => {
      await this.accounts.lockAccount(transaction, owner.id);
      await this.getOwnedCourse(transaction, owner.id, prescriptionId);
      if (dueAt > getTodayPeriod(this.clock.now(), owner.timeZone).to) {
        throw createValidationError({ dueAt: 'must not be later than today' });
      }
      const period = { from: dueAt, to: dueAt };
      const reminders = await this.remindersRepository.listCourseReminders(transaction, [prescriptionId]);
      const storedDoses = await this.repository.listStoredDoses(transaction, [
        { prescriptionId, ...getCoveringDates(period) },
      ]);
      const [scheduledDose] = listCourseDoses(reminders, storedDoses, period);
      if (!scheduledDose) {
        throw createNotFoundError('Dose', dueAt.toISOString());
      }
      const dose = { ...scheduledDose, outcome };
      await this.repository.upsertDose(transaction, prescriptionId, dose);
      await this.updateNextSend(transaction, reminders, dose);
      await this.notifications.deleteNotificationById(transaction, getOccurrenceId(prescriptionId, dueAt));
    });
  }

  /** A dose that is recorded ahead of its time is not announced, unless its outcome is cleared again. */
  private async updateNextSend(
    transaction: Transaction,
    reminders: StoredReminder[],
    dose: CourseDose,
  ): Promise<void> {
    const reminder = reminders.find(({ timeOfDay }) => timeOfDay === dose.timeOfDay);
    if (reminder && dose.dueAt > this.clock.now()) {
      const nextSendAt = dose.outcome === null ? dose.dueAt : findNextOccurrence(reminder, dose.dueAt);
      await this.remindersRepository.updateReminder(transaction, { ...reminder, nextSendAt });
    }
  }

  private async getOwnedCourse(
    database: Queryable,
    ownerId: string,
    prescriptionId: string,
  ): Promise<CourseRow> {
    const course = await this.repository.findOwnedCourse(database, ownerId, prescriptionId);
    if (!course) {
      throw createNotFoundError('Medication course', prescriptionId);
    }
    return course;
  }

  /** Omits a course that has no dose in its period. */
  private async loadLogs(
    courses: CourseRow[],
    getPeriod: (course: CourseRow, now: Date) => DosePeriod,
  ): Promise<DoseLog[]> {
    if (courses.length === 0) {
      return [];
    }
    const now = this.clock.now();
    const filters = courses.map((course) => ({ ...course, ...getCoveringDates(getPeriod(course, now)) }));
    const [reminders, storedDoses] = await Promise.all([
      this.remindersRepository.listCourseReminders(
        this.database,
        courses.map((course) => course.prescriptionId),
      ),
      this.repository.listStoredDoses(this.database, filters),
    ]);
    const logs = courses.map((course) => {
      const doses = listCourseDoses(
        reminders.filter((reminder) => reminder.sourcePrescriptionId === course.prescriptionId),
        storedDoses.filter((dose) => dose.prescriptionId === course.prescriptionId),
        getPeriod(course, now),
      );
      return {
        ...course,
        doses: doses.map((dose) => ({ dueAt: dose.dueAt, status: getDoseStatus(dose, now) })),
      };
    });
    return logs.filter((log) => log.doses.length > 0);
  }
}
