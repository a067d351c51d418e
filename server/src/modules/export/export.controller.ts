import { Controller, Get, StreamableFile } from '@nestjs/common';
import { CurrentAccount } from '../../platform/http/access.js';
import { FileResponse } from '../../platform/http/responses.js';
import type { Account } from '../accounts/accounts.schemas.js';
import { ExportService } from './export.service.js';

const MEDIA_TYPE = 'application/zip';

@Controller('me/export')
export class ExportController {
  constructor(private readonly accountExport: ExportService) {}

  @Get()
  @FileResponse(MEDIA_TYPE)
  async exportAccountData(@CurrentAccount() account: Account): Promise<StreamableFile> {
    return new StreamableFile(await this.accountExport.exportAccountData(account), {
      type: MEDIA_TYPE,
      disposition: 'attachment; filename="tailwell-data.zip"',
    });
  }
}
