import { Injectable } from '@nestjs/common';
import { Database } from '../../platform/database/database.js';
import { createNotFoundError } from '../../platform/errors.js';
import { createPage, createSinglePage, type Page, PAGE_QUERY_LIMIT } from '../../platform/paging.js';
import type { Slot } from '../availability/availability.schemas.js';
import { AvailabilityService } from '../availability/availability.service.js';
import type { VetSummary } from '../vets/vets.schemas.js';
import { VetSearchRepository } from './vet-search.repository.js';
import type { NearbyVet, Vet, VetQuery, VetSearchQuery, WithoutAvailability } from './vet-search.schemas.js';

const NEXT_SLOT_COUNT = 3;
const EARLIEST_SLOT_CANDIDATE_COUNT = 50;

@Injectable()
export class VetSearchService {
  constructor(
    private readonly database: Database,
    private readonly repository: VetSearchRepository,
    private readonly availability: AvailabilityService,
  ) {}

  searchVets(query: VetSearchQuery): Promise<Page<NearbyVet>> {
    return query.sort === 'distance' ? this.listVetsByDistance(query) : this.listVetsByEarliestSlot(query);
  }

  async getVet(viewerId: string, vetId: string, query: VetQuery): Promise<Vet> {
    const vet = await this.getVisibleVet(viewerId, vetId, query);
    const overview = await this.availability.getAvailabilityOverview(vetId, NEXT_SLOT_COUNT);
    return { ...vet, ...overview, nextSlots: vet.isVerified ? overview.nextSlots : [] };
  }

  async getVisibleVet(
    viewerId: string,
    vetId: string,
    query: VetQuery = {},
  ): Promise<WithoutAvailability<Vet>> {
    const vet = await this.repository.findVisibleVet(this.database, viewerId, vetId, query);
    if (!vet) {
      throw createNotFoundError('Vet', vetId);
    }
    return vet;
  }

  /** `vets` are verified. */
  async addNextSlots<Row extends VetSummary>(vets: Row[]): Promise<(Row & { nextSlots: Slot[] })[]> {
    const vetIds = vets.map((vet) => vet.id);
    const slotsByVetId = await this.availability.findNextSlots(vetIds, NEXT_SLOT_COUNT);
    return vets.map((vet) => ({ ...vet, nextSlots: slotsByVetId.get(vet.id) ?? [] }));
  }

  private async listVetsByDistance(query: VetSearchQuery): Promise<Page<NearbyVet>> {
    const rows = await this.repository.listNearbyVets(this.database, query, PAGE_QUERY_LIMIT);
    const page = createPage(rows, (vet) => [vet.chordMetres, vet.id]);
    return { ...page, items: await this.addNextSlots(page.items) };
  }

  /** The sort is stable, so vets with the same first slot stay in order of distance. */
  private async listVetsByEarliestSlot(query: VetSearchQuery): Promise<Page<NearbyVet>> {
    const rows = await this.repository.listNearbyVets(this.database, query, EARLIEST_SLOT_CANDIDATE_COUNT);
    const vets = await this.addNextSlots(rows);
    return createSinglePage(
      vets.toSorted((first, second) => getEarliestSlotMs(first) - getEarliestSlotMs(second)),
    );
  }
}

function getEarliestSlotMs(vet: NearbyVet): number {
  return vet.nextSlots[0]?.startsAt.getTime() ?? Number.MAX_SAFE_INTEGER;
}
