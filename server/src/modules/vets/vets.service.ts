import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock.js';
import { Database, type Transaction } from '../../platform/database/database.js';
import { createNotFoundError } from '../../platform/errors.js';
import { AccountsService } from '../accounts/accounts.service.js';
import { ImagesService } from '../images/images.service.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { requiresNewVerification } from './verification-rules.js';
import { VetsRepository } from './vets.repository.js';
import type { SaveVetProfileRequest, VetProfile, VetRating, VetVerification } from './vets.schemas.js';

@Injectable()
export class VetsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly repository: VetsRepository,
    private readonly accounts: AccountsService,
    private readonly images: ImagesService,
    private readonly realtime: RealtimeGateway,
  ) {}

  async getVetProfile(vetId: string): Promise<VetProfile> {
    const profile = await this.repository.findVetProfile(this.database, vetId);
    if (!profile) {
      throw createNotFoundError('Vet profile', vetId);
    }
    return profile;
  }

  /** Serializes writes that depend on the profile. Take it after any account lock and before a booking lock. */
  async lockVetProfile(transaction: Transaction, vetId: string): Promise<VetProfile> {
    const profile = await this.repository.lockVetProfile(transaction, vetId);
    if (!profile) {
      throw createNotFoundError('Vet profile', vetId);
    }
    return profile;
  }

  saveVetProfile(vetId: string, request: SaveVetProfileRequest): Promise<VetProfile> {
    return this.database.runInTransaction(async (transaction) => {
      const account = await this.accounts.lockAccount(transaction, vetId);
      const storedProfile = await this.repository.lockVetProfile(transaction, vetId);

      await this.replacePhotos(transaction, vetId, storedProfile, request);
      await this.accounts.renameAccount(transaction, account, request.name ?? account.name);
      await this.repository.upsertVetProfile(transaction, vetId, request, this.clock.now());
      if (storedProfile && requiresNewVerification(storedProfile, request)) {
        await this.repository.markPending(transaction, vetId, this.clock.now());
      }

      this.realtime.emitAfterCommit(transaction, [vetId], 'account:updated', {});
      return this.lockVetProfile(transaction, vetId);
    });
  }

  async updateAutoAccept(vetId: string, isEnabled: boolean): Promise<VetProfile> {
    await this.repository.updateAutoAccept(this.database, vetId, isEnabled);
    return this.getVetProfile(vetId);
  }

  /** The caller holds the lock of lockVetProfile. */
  async updateVerification(
    transaction: Transaction,
    vetId: string,
    verification: VetVerification,
  ): Promise<void> {
    await this.repository.updateVerification(transaction, vetId, verification);
    this.realtime.emitAfterCommit(transaction, [vetId], 'account:updated', {});
  }

  /** The caller holds the lock of lockVetProfile. */
  async updateRating(transaction: Transaction, vetId: string, rating: VetRating): Promise<void> {
    await this.repository.updateRating(transaction, vetId, rating);
    this.realtime.emitAfterCommit(transaction, [vetId], 'account:updated', {});
  }

  private async replacePhotos(
    transaction: Transaction,
    vetId: string,
    storedProfile: VetProfile | undefined,
    request: SaveVetProfileRequest,
  ): Promise<void> {
    await this.images.replaceImage(transaction, {
      uploaderId: vetId,
      purpose: 'licence',
      oldPath: storedProfile?.licencePhotoPath ?? null,
      newPath: request.licencePhotoPath,
    });
    await this.images.replaceImage(transaction, {
      uploaderId: vetId,
      purpose: 'profile',
      oldPath: storedProfile?.photoPath ?? null,
      newPath: request.photoPath,
    });
  }
}
