import { Readable } from 'node:stream';
import { Injectable } from '@nestjs/common';
import { makeZip } from 'client-zip';
import { Clock } from '../../platform/clock.js';
import { Database } from '../../platform/database/database.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { ImagesService } from '../images/images.service.js';
import { ExportRepository } from './export.repository.js';

interface ZipEntry {
  name: string;
  input: string | Buffer;
}

@Injectable()
export class ExportService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly repository: ExportRepository,
    private readonly images: ImagesService,
  ) {}

  /** Streams a zip file with data.json and, under photos/, each image that the JSON names by its path. */
  async exportAccountData(account: Account): Promise<Readable> {
    const sections = await this.repository.readSections(this.database, account.id);
    const imagePaths = await this.repository.listAttachedImagePaths(this.database, account.id);
    const json = JSON.stringify({ exportedAt: this.clock.now(), account, ...sections }, null, 2);
    return Readable.from(makeZip(this.generateEntries(json, imagePaths)));
  }

  /** Reads each image only when the stream reaches it. */
  private async *generateEntries(json: string, imagePaths: string[]): AsyncGenerator<ZipEntry> {
    yield { name: 'data.json', input: json };
    for (const path of imagePaths) {
      yield { name: `photos/${path}`, input: await this.images.readImage(path, 'full') };
    }
  }
}
