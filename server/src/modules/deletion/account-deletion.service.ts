import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock.js';
import { Database, type Transaction } from '../../platform/database/database.js';
import { AppError } from '../../platform/errors.js';
import { AccountsService } from '../accounts/accounts.service.js';
import { AuthService } from '../auth/auth.service.js';
import { BookingCancellationService } from '../bookings/booking-cancellation.service.js';
import { QuestionsService } from '../consultations/questions.service.js';
import { ImagesService } from '../images/images.service.js';
import { VetsService } from '../vets/vets.service.js';
import { AccountDeletionRepository } from './account-deletion.repository.js';

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly repository: AccountDeletionRepository,
    private readonly accounts: AccountsService,
    private readonly auth: AuthService,
    private readonly bookingCancellation: BookingCancellationService,
    private readonly images: ImagesService,
    private readonly questions: QuestionsService,
    private readonly vets: VetsService,
  ) {}

  /** Foreign keys delete the account's other rows, and unlink its bookings, reviews, questions and answers. */
  deleteAccount(accountId: string): Promise<void> {
    return this.database.runInTransaction(async (transaction) => {
      const account = await this.accounts.lockAccount(transaction, accountId);
      if (account.vetStatus !== null) {
        await this.vets.lockVetProfile(transaction, accountId);
      }
      await this.repository.lockBookings(transaction, accountId);
      await this.assertNoFutureAcceptedBooking(transaction, accountId);
      await this.bookingCancellation.endDeletedAccountBookings(transaction, account);
      await this.questions.anonymizeQuestions(transaction, accountId);
      await this.images.deleteImagesByUploader(transaction, accountId);
      await this.auth.deleteCredentials(transaction, account);
      await this.accounts.deleteAccount(transaction, accountId);
    });
  }

  private async assertNoFutureAcceptedBooking(transaction: Transaction, vetId: string): Promise<void> {
    const bookingIds = await this.repository.listFutureAcceptedBookingIds(
      transaction,
      vetId,
      this.clock.now(),
    );
    if (bookingIds.length > 0) {
      const message = `Vet ${vetId} has ${bookingIds.length} future accepted bookings`;
      throw new AppError('vet_has_future_bookings', message, { bookingIds });
    }
  }
}
