import { Injectable } from '@nestjs/common';
import { Clock } from '../../platform/clock.js';
import { Database } from '../../platform/database/database.js';
import { createPage, type InstantCursor, type Page } from '../../platform/paging.js';
import { FavouriteVetsRepository } from './favourite-vets.repository.js';
import type { FavouriteVet } from './vet-search.schemas.js';
import { VetSearchService } from './vet-search.service.js';

@Injectable()
export class FavouriteVetsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly repository: FavouriteVetsRepository,
    private readonly vetSearch: VetSearchService,
  ) {}

  /** Lists the verified vets that the owner has saved or has a completed booking with. */
  async listFavouriteVets(ownerId: string, cursor: InstantCursor): Promise<Page<FavouriteVet>> {
    const rows = await this.repository.listFavouriteVets(this.database, ownerId, cursor);
    const page = createPage(rows, (vet) => [vet.listedAt, vet.id]);
    return { ...page, items: await this.vetSearch.addNextSlots(page.items) };
  }

  async addFavouriteVet(ownerId: string, vetId: string): Promise<void> {
    const vet = await this.vetSearch.getVisibleVet(ownerId, vetId);
    await this.repository.insertFavouriteVet(this.database, ownerId, vet.id, this.clock.now());
  }

  removeFavouriteVet(ownerId: string, vetId: string): Promise<void> {
    return this.repository.deleteFavouriteVet(this.database, ownerId, vetId);
  }
}
