import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock.js';
import { Database } from '../../platform/database/database.js';
import { createNotFoundError } from '../../platform/errors.js';
import { PetRecordsService } from '../health-records/pet-records.service.js';
import { PetsService } from '../pets/pets.service.js';
import { DosesService } from '../reminders/doses.service.js';
import { RecordAccessRepository } from './record-access.repository.js';
import type { RecordReader, SharedPetRecord } from './record-access.schemas.js';

@Injectable()
export class RecordAccessService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly repository: RecordAccessRepository,
    private readonly pets: PetsService,
    private readonly records: PetRecordsService,
    private readonly doses: DosesService,
  ) {}

  /** Stores the time of the read, which the owner can see. */
  async openPetRecord(vetId: string, bookingId: string): Promise<SharedPetRecord> {
    const now = this.clock.now();
    const petId = await this.repository.findReadablePetId(this.database, vetId, bookingId, now);
    if (!petId) {
      throw createNotFoundError('Pet record of booking', bookingId);
    }
    const [record, doseLogs] = await Promise.all([
      this.records.getPetRecord(this.database, petId),
      this.doses.listDoseLogs(petId),
      this.repository.upsertView(this.database, bookingId, now),
    ]);
    return { ...record, doseLogs };
  }

  async listReaders(ownerId: string, petId: string): Promise<RecordReader[]> {
    const [, readers] = await Promise.all([
      this.pets.getOwnedPet(this.database, ownerId, petId),
      this.repository.listReaders(this.database, petId, this.clock.now()),
    ]);
    return readers;
  }

  async isRecordSharedWith(accountId: string, petId: string): Promise<boolean> {
    const readers = await this.repository.listReaders(this.database, petId, this.clock.now());
    return readers.some(({ vet }) => vet.id === accountId);
  }
}
