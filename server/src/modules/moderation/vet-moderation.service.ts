import { Injectable } from '@nestjs/common';
import { Database } from '../../platform/database/database.js';
import { AppError } from '../../platform/errors.js';
import { VetsService } from '../vets/vets.service.js';

@Injectable()
export class VetModerationService {
  constructor(
    private readonly database: Database,
    private readonly vets: VetsService,
  ) {}

  async verifyVet(moderatorId: string, vetId: string): Promise<void> {
    if (moderatorId === vetId) {
      throw new AppError('forbidden', 'A moderator cannot moderate their own profile');
    }
    await this.database.runInTransaction(async (transaction) => {
      await this.vets.lockVetProfile(transaction, vetId);
      await this.vets.updateVerification(transaction, vetId, { status: 'verified', rejectionReason: null });
    });
  }
}
