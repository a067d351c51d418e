import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Database, type Transaction } from '../../platform/database/database.js';
import { AppError, createNotFoundError, createValidationError } from '../../platform/errors.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { AccountsService } from '../accounts/accounts.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { PetsService } from '../pets/pets.service.js';
import {
  changeRepeat,
  changeTimeZone,
  completeOccurrence,
  createInitialState,
  reopenOccurrence,
} from './reminder-state.js';
import { type NewReminder, RemindersRepository, type StoredReminder } from './reminders.repository.js';
import type {
  CreateReminderRequest,
  Reminder,
  ReminderTimeZones,
  UpdateReminderRequest,
} from './reminders.schemas.js';

export const MAX_ACTIVE_REMINDER_COUNT = 1000;

@Injectable()
export class RemindersService {
  constructor(
    private readonly database: Database,
    private readonly repository: RemindersRepository,
    private readonly accounts: AccountsService,
    private readonly pets: PetsService,
    private readonly notifications: NotificationsService,
  ) {}

  listReminders(ownerId: string): Promise<Reminder[]> {
    return this.repository.listReminders(this.database, ownerId);
  }

  createReminder(owner: Account, request: CreateReminderRequest): Promise<Reminder> {
    const { id = randomUUID(), title, dueAt, repeat, petId = null, timeZone = owner.timeZone } = request;
    return this.database.runInTransaction(async (transaction) => {
      await this.accounts.lockAccount(transaction, owner.id);
      const storedReminder = await this.repository.lockReminder(transaction, owner.id, id);
      if (storedReminder) {
        return storedReminder;
      }
      if (petId) {
        await this.pets.getOwnedPet(transaction, owner.id, petId);
      }
      if ((await this.repository.countActiveReminders(transaction, owner.id)) >= MAX_ACTIVE_REMINDER_COUNT) {
        throw new AppError(
          'reminder_limit_reached',
          `The account has ${MAX_ACTIVE_REMINDER_COUNT} active reminders`,
        );
      }
      const state = createInitialState(dueAt, repeat, timeZone);
      return this.repository.insertReminder(transaction, { ...state, id, ownerId: owner.id, petId, title });
    });
  }

  updateReminder(owner: Account, id: string, request: UpdateReminderRequest): Promise<Reminder> {
    return this.runWithReminder(owner.id, id, async (transaction, reminder) => {
      const { dueAt, repeat = reminder.repeat, timeZone = owner.timeZone, ...details } = request;
      const isPetChanged = details.petId !== undefined && details.petId !== reminder.petId;
      if (isPetChanged && reminder.sourceVaccinationId) {
        throw createValidationError({ petId: 'must be the pet of the source vaccination' });
      }
      if (details.petId) {
        await this.pets.getOwnedPet(transaction, owner.id, details.petId);
      }
      if (dueAt) {
        return this.saveChanges(transaction, reminder, {
          ...details,
          ...createInitialState(dueAt, repeat, timeZone),
        });
      }
      const stateChanges = repeat === reminder.repeat ? {} : changeRepeat(reminder, repeat);
      return this.saveChanges(transaction, reminder, { ...details, ...stateChanges });
    });
  }

  deleteReminder(ownerId: string, id: string): Promise<void> {
    return this.runWithReminder(ownerId, id, (transaction) =>
      this.repository.deleteReminders(transaction, [id]),
    );
  }

  completeOccurrence(ownerId: string, id: string, occurrenceAt: Date): Promise<Reminder> {
    return this.runWithReminder(ownerId, id, (transaction, reminder) =>
      this.saveChanges(transaction, reminder, completeOccurrence(reminder, occurrenceAt)),
    );
  }

  reopenOccurrence(ownerId: string, id: string, occurrenceAt: Date): Promise<Reminder> {
    return this.runWithReminder(ownerId, id, (transaction, reminder) =>
      this.saveChanges(transaction, reminder, reopenOccurrence(reminder, occurrenceAt)),
    );
  }

  async listTimeZones(ownerId: string): Promise<ReminderTimeZones> {
    return { timeZones: await this.repository.listTimeZones(this.database, ownerId) };
  }

  /** Moves every reminder and medication course that has yet to fire to the same local time in `timeZone`. */
  changeTimeZone(ownerId: string, timeZone: string): Promise<void> {
    return this.database.runInTransaction(async (transaction) => {
      await this.accounts.lockAccount(transaction, ownerId);
      for (const reminder of await this.repository.lockUnsentReminders(transaction, ownerId)) {
        await this.repository.updateReminder(transaction, {
          ...reminder,
          ...changeTimeZone(reminder, timeZone),
        });
      }
    });
  }

  /** A notification about an occurrence that is completed or moved is out of date, so it is deleted. */
  async saveChanges(
    transaction: Transaction,
    reminder: StoredReminder,
    changes: Partial<NewReminder>,
  ): Promise<Reminder> {
    const savedReminder = await this.repository.updateReminder(transaction, { ...reminder, ...changes });
    if (
      savedReminder.status !== 'active' ||
      savedReminder.occurrenceAt.getTime() !== reminder.occurrenceAt.getTime()
    ) {
      await this.notifications.deleteNotifications(transaction, [reminder.id]);
    }
    return savedReminder;
  }

  private runWithReminder<Result>(
    ownerId: string,
    id: string,
    operation: (transaction: Transaction, reminder: StoredReminder) => Promise<Result>,
  ): Promise<Result> {
    return this.database.runInTransaction(async (transaction) => {
      await this.accounts.lockAccount(transaction, ownerId);
      const reminder = await this.repository.lockReminder(transaction, ownerId, id);
      if (!reminder) {
        throw createNotFoundError('Reminder', id);
      }
      return operation(transaction, reminder);
    });
  }
}
