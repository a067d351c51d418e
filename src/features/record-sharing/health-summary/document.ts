import type { Account } from '@/core/api';
import { formatWeight, speciesLabels } from '@/core/format';
import type { Pet, PetRecord } from '@/core/queries/pets';
import { type CalendarDate, formatDate } from '@/core/time';
import { formatBirthDate, formatPetSummary } from '@/features/pets/pet-summary';
import { hasPrescriptionEnded } from '@/features/pets/prescriptions/prescription-status';

import { html, type Html } from './html';
import { LOGO } from './logo';
import { renderPrescriptionTable, renderVaccinationTable } from './record-tables';
import { renderStylesheet } from './stylesheet';
import { renderSection } from './table';
import { renderWeightSection } from './weight-section';

type Owner = Pick<Account, 'name' | 'phone'>;

/** Returns a self-contained HTML document for printing on A4. */
export function renderHealthSummary(record: PetRecord, owner: Owner, today: CalendarDate): string {
  const title = `${record.pet.name} · Pet health summary · ${formatDate(today)}`;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${renderStylesheet(title)}
      </head>
      <body>
        <header>
          ${LOGO}
          <h1>Pet health summary</h1>
          <p><strong>Tailwell</strong><small>Created ${formatDate(today, 'long')}</small></p>
        </header>
        ${listSections(record, owner, today)}
        <footer>
          Compiled from the record that the owner keeps in Tailwell. It is not a vaccination certificate or a
          prescription.
        </footer>
      </body>
    </html>`.markup;
}

function listSections(record: PetRecord, owner: Owner, today: CalendarDate): (Html | null)[] {
  const { pet, prescriptions, vaccinations, weights } = record;
  const currentPrescriptions = prescriptions.filter((item) => !hasPrescriptionEnded(item, today));
  const endedPrescriptions = prescriptions.filter((item) => hasPrescriptionEnded(item, today));
  return [
    renderIdentity(pet, owner, today),
    renderAllergies(pet),
    renderSection('Current medication', renderPrescriptionTable('Current medicine', currentPrescriptions)),
    renderSection('Vaccinations', renderVaccinationTable(vaccinations, today)),
    renderWeightSection(weights),
    endedPrescriptions.length > 0
      ? renderSection('Past medication', renderPrescriptionTable('Past medicine', endedPrescriptions))
      : null,
    pet.notes ? renderSection("Owner's notes", html`<p class="notes" dir="auto">${pet.notes}</p>`) : null,
  ];
}

function renderIdentity(pet: Pet, owner: Owner, today: CalendarDate): Html {
  const attributes = [
    renderAttribute('Species', speciesLabels[pet.species]),
    renderAttribute('Birth date', formatBirthDate(pet)),
    renderAttribute('Latest weight', pet.weightKg === null ? null : formatWeight(pet.weightKg)),
    renderAttribute('Microchip', pet.microchipNo),
    renderAttribute('Owner', owner.name),
    renderAttribute("Owner's phone", owner.phone),
  ];
  return html`<section>
    <p class="pet-name">${pet.name}</p>
    <p class="neutral">${formatPetSummary(pet, today)}</p>
    <dl>${attributes}</dl>
  </section>`;
}

function renderAttribute(label: string, value: string | null): Html {
  return html`<div>
    <dt>${label}</dt>
    <dd>${value ?? 'Not recorded'}</dd>
  </div>`;
}

function renderAllergies({ allergies }: Pet): Html {
  return html`<section class="allergies ${allergies ? 'danger' : 'neutral'}">
    <strong>Allergies:</strong> ${allergies ?? 'none recorded'}
  </section>`;
}
