import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock.js';
import { Database, type Transaction } from '../../platform/database/database.js';
import { composeTransitionNotification } from './booking-notifications.js';
import { applyExpiry } from './booking-state.js';
import { BookingTransitionsService } from './booking-transitions.service.js';
import { BookingsRepository } from './bookings.repository.js';
import type { BookingRow } from './bookings.schemas.js';

const BATCH_SIZE = 100;

@Injectable()
export class BookingExpiryService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly repository: BookingsRepository,
    private readonly transitions: BookingTransitionsService,
  ) {}

  async expireRequests(): Promise<void> {
    await this.database.runInBatches(BATCH_SIZE, async (transaction) => {
      const requests = await this.repository.lockExpiryBatch(transaction, this.clock.now(), BATCH_SIZE);
      await this.saveExpiries(transaction, requests);
      return requests.length;
    });
  }

  /** The overlap constraints count an expired request until its row is updated, so a refused insert calls this. */
  async releaseExpiredSlots(transaction: Transaction, vetId: string, petId: string): Promise<void> {
    const requests = await this.repository.lockExpiredRequests(transaction, vetId, petId, this.clock.now());
    await this.saveExpiries(transaction, requests);
  }

  private async saveExpiries(transaction: Transaction, requests: BookingRow[]): Promise<void> {
    for (const request of requests) {
      const booking = applyExpiry(request, request.expiresAt);
      await this.transitions.saveTransition(transaction, booking, composeTransitionNotification(booking));
    }
  }
}
