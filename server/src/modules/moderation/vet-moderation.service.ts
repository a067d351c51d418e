import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock.js';
import { Database } from '../../platform/database/database.js';
import { AppError } from '../../platform/errors.js';
import { BookingCancellationService } from '../bookings/booking-cancellation.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import type { VetProfile } from '../vets/vets.schemas.js';
import { VetsService } from '../vets/vets.service.js';
import { composeVetNotification } from './decision-notifications.js';
import { DecisionsRepository, type VetDecision } from './decisions.repository.js';
import { getSubmissionVersion } from './submission-version.js';

@Injectable()
export class VetModerationService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly decisions: DecisionsRepository,
    private readonly vets: VetsService,
    private readonly bookingCancellation: BookingCancellationService,
    private readonly notifications: NotificationsService,
  ) {}

  verifyVet(moderatorId: string, vetId: string, expectedVersion?: string): Promise<void> {
    return this.applyDecision(
      { moderatorId, vetId, action: 'verify', rejectionReason: null },
      expectedVersion,
    );
  }

  rejectVet(
    moderatorId: string,
    vetId: string,
    rejectionReason: string,
    expectedVersion?: string,
  ): Promise<void> {
    return this.applyDecision({ moderatorId, vetId, action: 'reject', rejectionReason }, expectedVersion);
  }

  /** Applies to a pending profile too, so that a vet cannot evade it by editing the profile. */
  revokeVet(moderatorId: string, vetId: string, rejectionReason: string): Promise<void> {
    return this.applyDecision({ moderatorId, vetId, action: 'revoke', rejectionReason });
  }

  /** A decision whose status the profile already has changes nothing, so a retry is safe. */
  private async applyDecision(decision: VetDecision, expectedVersion?: string): Promise<void> {
    const { moderatorId, vetId, action, rejectionReason } = decision;
    if (moderatorId === vetId) {
      throw new AppError('forbidden', 'A moderator cannot moderate their own profile');
    }
    const status = action === 'verify' ? 'verified' : 'rejected';
    await this.database.runInTransaction(async (transaction) => {
      const profile = await this.vets.lockVetProfile(transaction, vetId);
      if (profile.status === status) {
        return;
      }
      if (action !== 'revoke') {
        assertPendingVersion(profile, expectedVersion);
      }
      await this.vets.updateVerification(transaction, vetId, { status, rejectionReason });
      if (status === 'rejected') {
        await this.bookingCancellation.endRejectedVetBookings(transaction, vetId);
      }
      await this.decisions.insertVetDecision(transaction, decision, this.clock.now());
      await this.notifications.createNotification(transaction, composeVetNotification(decision));
    });
  }
}

function assertPendingVersion(profile: VetProfile, expectedVersion: string | undefined): void {
  if (profile.status !== 'pending') {
    throw new AppError('decision_conflict', `Vet ${profile.id} has status ${profile.status}, not pending`);
  }
  if (expectedVersion !== undefined && expectedVersion !== getSubmissionVersion(profile)) {
    throw new AppError('submission_changed', `version is not the current version of vet ${profile.id}`);
  }
}
