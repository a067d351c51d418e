import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { INestApplicationContext } from '@nestjs/common';
import { encodeImage } from '../../src/modules/images/encode-image.js';
import { ImageStorage } from '../../src/modules/images/image-storage.js';
import type { ImagePurpose } from '../../src/modules/images/images.schemas.js';
import type { Pet } from '../../src/modules/pets/pets.schemas.js';
import { PetsService } from '../../src/modules/pets/pets.service.js';
import { addMilliseconds, HOUR_MS } from '../../src/platform/clock.js';
import type { Transaction } from '../../src/platform/database/database.js';
import { addDays, convertToInstant, getLocalDate } from '../../src/platform/local-time.js';
import { getDemoId } from './demo-id.js';

export const DEMO_TIME_ZONE = 'Europe/London';

/** Writes rows directly, because the services refuse records that are dated in the past. */
export class DemoSeeder {
  constructor(
    readonly app: INestApplicationContext,
    readonly transaction: Transaction,
    readonly now: Date,
  ) {}

  async insertRow(tableName: string, row: Record<string, unknown>): Promise<void> {
    const columnNames = Object.keys(row);
    const placeholders = columnNames.map((_columnName, index) => `$${index + 1}`);
    await this.transaction.query(
      `INSERT INTO ${tableName} (${columnNames.join(', ')}) VALUES (${placeholders.join(', ')})`,
      Object.values(row),
    );
  }

  /** Stores a file of ./images as an attached upload, and returns its path. */
  async insertImage(uploaderId: string, purpose: ImagePurpose, fileName: string): Promise<string> {
    const path = `${randomUUID()}.jpg`;
    const bytes = await readFile(new URL(`images/${fileName}`, import.meta.url));
    await this.app.get(ImageStorage).writeImage(path, await encodeImage(bytes));
    await this.insertRow('images', {
      path,
      uploader_id: uploaderId,
      purpose,
      status: 'attached',
      created_at: this.now,
    });
    return path;
  }

  getPet(petKey: string): Promise<Pet> {
    return this.app.get(PetsService).getPet(this.transaction, getDemoId(petKey));
  }

  /** Returns the calendar date `dayOffset` days from today. */
  getDate(dayOffset: number): string {
    return addDays(getLocalDate(this.now, DEMO_TIME_ZONE), dayOffset);
  }

  getInstant(dayOffset: number, time: string): Date {
    return convertToInstant(this.getDate(dayOffset), time, DEMO_TIME_ZONE);
  }

  getInstantHoursAgo(hourCount: number): Date {
    return addMilliseconds(this.now, -hourCount * HOUR_MS);
  }
}
