import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Transaction } from '../../platform/database/database.js';
import { convertToInstant } from '../../platform/local-time.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { changeRepeat, createInitialState, restoreState } from './reminder-state.js';
import { RemindersRepository } from './reminders.repository.js';
import type { ReminderRepeat } from './reminders.schemas.js';
import { RemindersService } from './reminders.service.js';

const REMINDER_TIME = '09:00';

interface SourceVaccination {
  id: string;
  petId: string;
  name: string;
  nextDueOn: string | null;
  isSuperseded: boolean;
  reminderRepeat: ReminderRepeat | null;
}

@Injectable()
export class VaccinationRemindersService {
  constructor(
    private readonly repository: RemindersRepository,
    private readonly reminders: RemindersService,
    private readonly notifications: NotificationsService,
  ) {}

  /**
   * Creates or updates the vaccination's reminder, or deletes it when `reminderRepeat` or `nextDueOn` is null.
   * The owner may have renamed or moved the reminder, so an update applies only the differences from
   * `previousVaccination`.
   */
  async setReminder(
    transaction: Transaction,
    owner: Pick<Account, 'id' | 'timeZone'>,
    { id, petId, name, nextDueOn, reminderRepeat: repeat }: SourceVaccination,
    previousVaccination?: SourceVaccination,
  ): Promise<void> {
    const reminder = await this.repository.lockVaccinationReminder(transaction, id);
    if (repeat === null || nextDueOn === null) {
      if (reminder) {
        await this.repository.deleteReminders(transaction, [reminder.id]);
      }
      return;
    }

    const title = composeTitle(name);
    const dueAt = convertToInstant(nextDueOn, REMINDER_TIME, owner.timeZone);
    const initialState = createInitialState(dueAt, repeat, owner.timeZone);
    if (reminder) {
      await this.reminders.saveChanges(transaction, reminder, {
        ...(name !== previousVaccination?.name && { title }),
        ...(repeat !== reminder.repeat && changeRepeat(reminder, repeat)),
        ...(nextDueOn !== previousVaccination?.nextDueOn && initialState),
      });
    } else {
      await this.repository.insertReminder(transaction, {
        ...initialState,
        id: randomUUID(),
        ownerId: owner.id,
        petId,
        sourceVaccinationId: id,
        title,
      });
    }
  }

  /** Cancels the reminders of superseded vaccinations, and restores those of vaccinations that no longer are. */
  async updateStatuses(transaction: Transaction, vaccinations: SourceVaccination[]): Promise<void> {
    const supersededIds = vaccinations.filter(({ isSuperseded }) => isSuperseded).map(({ id }) => id);
    const cancelledIds = await this.repository.cancelVaccinationReminders(transaction, supersededIds);
    await this.notifications.deleteNotifications(transaction, cancelledIds);

    const currentIds = vaccinations.filter(({ isSuperseded }) => !isSuperseded).map(({ id }) => id);
    for (const reminder of await this.repository.lockCancelledReminders(transaction, currentIds)) {
      await this.reminders.saveChanges(transaction, reminder, restoreState(reminder));
    }
  }
}

function composeTitle(vaccineName: string): string {
  return /booster|vaccin/i.test(vaccineName) ? vaccineName : `${vaccineName} booster`;
}
