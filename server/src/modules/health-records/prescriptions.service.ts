import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Database, type Transaction } from '../../platform/database/database.js';
import { AppError, createNotFoundError } from '../../platform/errors.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { ImagesService } from '../images/images.service.js';
import { PetsService } from '../pets/pets.service.js';
import { MedicationCoursesService } from '../reminders/medication-courses.service.js';
import { type PrescriptionRow, PrescriptionsRepository } from './prescriptions.repository.js';
import {
  type CreatePrescriptionRequest,
  MAX_PRESCRIPTION_COUNT,
  type Prescription,
  type UpdatePrescriptionRequest,
} from './prescriptions.schemas.js';
import { assertPrescriptionDates } from './record-date-rules.js';

type PrescriptionWrite = UpdatePrescriptionRequest & Pick<Prescription, 'id' | 'petId'>;

@Injectable()
export class PrescriptionsService {
  constructor(
    private readonly database: Database,
    private readonly repository: PrescriptionsRepository,
    private readonly pets: PetsService,
    private readonly images: ImagesService,
    private readonly courses: MedicationCoursesService,
  ) {}

  createPrescription(
    owner: Account,
    petId: string,
    request: CreatePrescriptionRequest,
  ): Promise<Prescription> {
    return this.database.runInTransaction((transaction) =>
      this.addPrescription(transaction, owner, petId, request),
    );
  }

  async addPrescription(
    transaction: Transaction,
    owner: Account,
    petId: string,
    request: CreatePrescriptionRequest,
  ): Promise<Prescription> {
    await this.pets.lockOwnedPet(transaction, owner.id, petId);
    assertPrescriptionDates(request);
    const prescriptions = await this.repository.listPrescriptions(transaction, petId);
    const storedPrescription = prescriptions.find(({ id }) => id === request.id);
    if (storedPrescription) {
      return storedPrescription;
    }
    if (prescriptions.length >= MAX_PRESCRIPTION_COUNT) {
      throw new AppError('record_limit_reached', `Pet ${petId} has ${MAX_PRESCRIPTION_COUNT} prescriptions`);
    }
    const prescription = applyDefaults({ ...request, id: request.id ?? randomUUID(), petId });
    await this.replacePhoto(transaction, owner.id, null, prescription.photoPath);
    await this.repository.insertPrescription(transaction, prescription);
    await this.courses.setCourse(transaction, owner, prescription);
    return this.getPrescription(transaction, petId, prescription.id);
  }

  updatePrescription(owner: Account, write: PrescriptionWrite): Promise<Prescription> {
    return this.database.runInTransaction((transaction) =>
      this.replacePrescription(transaction, owner, write),
    );
  }

  async replacePrescription(
    transaction: Transaction,
    owner: Account,
    write: PrescriptionWrite,
  ): Promise<Prescription> {
    await this.pets.lockOwnedPet(transaction, owner.id, write.petId);
    assertPrescriptionDates(write);
    const storedPrescription = await this.getPrescription(transaction, write.petId, write.id);
    const prescription = applyDefaults(write);
    await this.replacePhoto(transaction, owner.id, storedPrescription.photoPath, prescription.photoPath);
    await this.repository.updatePrescription(transaction, prescription);
    await this.courses.setCourse(transaction, owner, prescription);
    return this.getPrescription(transaction, write.petId, write.id);
  }

  /** Foreign keys delete the course. Deleting an absent prescription succeeds, so a retry is safe. */
  deletePrescription(ownerId: string, petId: string, prescriptionId: string): Promise<void> {
    return this.pets.runWithOwnedPet(ownerId, petId, async (transaction) => {
      const prescription = await this.repository.deletePrescription(transaction, petId, prescriptionId);
      if (prescription?.photoPath) {
        await this.images.deleteImages(transaction, [prescription.photoPath]);
      }
    });
  }

  private async getPrescription(transaction: Transaction, petId: string, id: string): Promise<Prescription> {
    const prescription = await this.repository.findPrescription(transaction, petId, id);
    if (!prescription) {
      throw createNotFoundError('Prescription', id);
    }
    return prescription;
  }

  private replacePhoto(
    transaction: Transaction,
    uploaderId: string,
    oldPath: string | null,
    newPath: string | null,
  ): Promise<void> {
    return this.images.replaceImage(transaction, { uploaderId, purpose: 'prescription', oldPath, newPath });
  }
}

function applyDefaults({
  endOn = null,
  prescribedBy = null,
  photoPath = null,
  doseTimes = [],
  ...requiredFields
}: PrescriptionWrite): PrescriptionRow {
  return { ...requiredFields, endOn, prescribedBy, photoPath, doseTimes };
}
