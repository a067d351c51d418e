import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Transaction } from '../../platform/database/database.js';
import { convertToInstant } from '../../platform/local-time.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { createInitialState } from './reminder-state.js';
import { RemindersRepository } from './reminders.repository.js';
import type { ReminderRepeat } from './reminders.schemas.js';
import { RemindersService } from './reminders.service.js';

const REMINDER_TIME = '09:00';

interface SourceVaccination {
  id: string;
  petId: string;
  name: string;
  nextDueOn: string | null;
}

@Injectable()
export class VaccinationRemindersService {
  constructor(
    private readonly repository: RemindersRepository,
    private readonly reminders: RemindersService,
    private readonly notifications: NotificationsService,
  ) {}

  /** Creates or updates the vaccination's reminder, or deletes it when `repeat` or `nextDueOn` is null. */
  async setReminder(
    transaction: Transaction,
    owner: Pick<Account, 'id' | 'timeZone'>,
    vaccination: SourceVaccination,
    repeat: ReminderRepeat | null,
  ): Promise<void> {
    const reminder = await this.repository.lockVaccinationReminder(transaction, vaccination.id);
    if (repeat === null || vaccination.nextDueOn === null) {
      if (reminder) {
        await this.repository.deleteReminders(transaction, [reminder.id]);
      }
      return;
    }

    const title = composeTitle(vaccination.name);
    const dueAt = convertToInstant(vaccination.nextDueOn, REMINDER_TIME, owner.timeZone);
    const state = createInitialState(dueAt, repeat, owner.timeZone);
    if (reminder) {
      const hasSameSchedule =
        reminder.status !== 'cancelled' && reminder.startOn === state.startOn && reminder.repeat === repeat;
      await this.reminders.saveChanges(
        transaction,
        reminder,
        hasSameSchedule ? { title } : { ...state, title },
      );
    } else {
      await this.repository.insertReminder(transaction, {
        ...state,
        id: randomUUID(),
        ownerId: owner.id,
        petId: vaccination.petId,
        sourceVaccinationId: vaccination.id,
        title,
      });
    }
  }

  /** For vaccinations that a newer dose has superseded. */
  async cancelReminders(transaction: Transaction, vaccinationIds: string[]): Promise<void> {
    const reminderIds = await this.repository.cancelVaccinationReminders(transaction, vaccinationIds);
    await this.notifications.deleteNotifications(transaction, reminderIds);
  }
}

function composeTitle(vaccineName: string): string {
  return /booster|vaccin/i.test(vaccineName) ? vaccineName : `${vaccineName} booster`;
}
