import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { addMilliseconds, Clock } from '../../platform/clock.js';
import type { Transaction } from '../../platform/database/database.js';
import { addDays, convertToInstant, getLocalDate } from '../../platform/local-time.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { listCourseDoses, listReplacementTimes } from './dose-schedule.js';
import { DosesRepository } from './doses.repository.js';
import type { Course } from './doses.schemas.js';
import { findNextOccurrence, type Recurrence } from './recurrence.js';
import { RemindersRepository, type StoredReminder } from './reminders.repository.js';

interface SourcePrescription extends Omit<Course, 'prescriptionId' | 'petName'> {
  id: string;
  doseTimes: string[];
}

@Injectable()
export class MedicationCoursesService {
  constructor(
    private readonly clock: Clock,
    private readonly remindersRepository: RemindersRepository,
    private readonly dosesRepository: DosesRepository,
  ) {}

  /** Gives the stored prescription one daily reminder for each dose time. Past doses stay in the log. */
  async setCourse(
    transaction: Transaction,
    owner: Pick<Account, 'id' | 'timeZone'>,
    { id, petId, drug, dose, startOn, endOn, doseTimes }: SourcePrescription,
  ): Promise<void> {
    const now = this.clock.now();
    const [previousReminder] = await this.endSchedule(transaction, id, now);
    const timeZone = previousReminder?.timeZone ?? owner.timeZone;
    const today = getLocalDate(now, timeZone);
    // A new course includes today's earlier doses, and no earlier day's. A changed one applies from now.
    const startsAfter = previousReminder ? now : getEndOfDay(addDays(today, -1), timeZone);
    const endOfToday = getEndOfDay(today, timeZone);
    const todaysDoses = await this.dosesRepository.listStoredDoses(transaction, [
      { prescriptionId: id, firstDate: today, lastDate: today },
    ]);
    const replacementTimes = listReplacementTimes(doseTimes, todaysDoses);
    const recordedTimes = todaysDoses
      .filter(({ outcome }) => outcome !== null)
      .map(({ timeOfDay }) => timeOfDay);

    for (const timeOfDay of doseTimes) {
      const recurrence: Recurrence = { startOn, endOn, timeOfDay, timeZone, repeat: 'daily' };
      const startsTomorrow = replacementTimes.includes(timeOfDay);
      const isRecordedToday = startsTomorrow || recordedTimes.includes(timeOfDay);
      const firstDueAt = findNextOccurrence(recurrence, startsTomorrow ? endOfToday : startsAfter);
      if (firstDueAt) {
        await this.remindersRepository.insertReminder(transaction, {
          ...recurrence,
          id: randomUUID(),
          ownerId: owner.id,
          petId,
          sourcePrescriptionId: id,
          title: `${drug}, ${dose}`,
          startOn: getLocalDate(firstDueAt, timeZone),
          status: 'active',
          occurrenceAt: firstDueAt,
          nextSendAt: findNextOccurrence(recurrence, isRecordedToday ? endOfToday : now),
          lastSentAt: null,
        });
      }
    }
  }

  /** Stores the past doses of the course's reminders, then deletes and returns the reminders. */
  private async endSchedule(
    transaction: Transaction,
    prescriptionId: string,
    now: Date,
  ): Promise<StoredReminder[]> {
    const reminders = await this.remindersRepository.listCourseReminders(transaction, [prescriptionId]);
    const pastDoses = listCourseDoses(reminders, [], { from: new Date(0), to: now });
    await this.dosesRepository.insertDosesIfAbsent(transaction, prescriptionId, pastDoses);
    await this.dosesRepository.deleteObsoleteDoses(transaction, prescriptionId, now);
    await this.remindersRepository.deleteReminders(
      transaction,
      reminders.map((reminder) => reminder.id),
    );
    return reminders;
  }
}

function getEndOfDay(date: string, timeZone: string): Date {
  return addMilliseconds(convertToInstant(addDays(date, 1), '00:00', timeZone), -1);
}
