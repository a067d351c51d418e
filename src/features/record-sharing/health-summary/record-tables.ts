import type { Prescription } from '@/core/queries/prescriptions';
import type { Vaccination } from '@/core/queries/vaccinations';
import { type CalendarDate, formatDate, formatTimeOfDay } from '@/core/time';
import { getVaccinationStatus, sortByDueDate } from '@/features/pets/vaccinations/vaccination-status';

import { html, type Html, type HtmlContent } from './html';
import { renderTable } from './table';

/** `drugColumnTitle` tells current from past medication on a page that lacks the section's title. */
export function renderPrescriptionTable(drugColumnTitle: string, prescriptions: Prescription[]): Html {
  return renderTable(
    [drugColumnTitle, 'Dose', 'How often', 'Dates', 'Prescribed by'],
    prescriptions.map(listPrescriptionCells),
  );
}

export function renderVaccinationTable(vaccinations: Vaccination[], today: CalendarDate): Html {
  return renderTable(
    ['Vaccine', 'Given on', 'Next due', 'Status', 'Given by'],
    sortByDueDate(vaccinations).map((vaccination) => listVaccinationCells(vaccination, today)),
  );
}

function listPrescriptionCells(prescription: Prescription): HtmlContent[] {
  const { drug, dose, frequency, doseTimes, startOn, endOn, prescribedBy } = prescription;
  return [
    html`<strong>${drug}</strong>`,
    dose,
    html`${frequency}<small>${doseTimes.map(formatTimeOfDay).join(', ')}</small>`,
    html`${formatDate(startOn)}<small>${endOn ? `to ${formatDate(endOn)}` : 'Ongoing'}</small>`,
    prescribedBy,
  ];
}

function listVaccinationCells(vaccination: Vaccination, today: CalendarDate): HtmlContent[] {
  const { name, batchNo, givenOn, nextDueOn, vetName } = vaccination;
  const status = getVaccinationStatus(vaccination, today);
  return [
    html`<strong>${name}</strong><small>${batchNo && `Batch ${batchNo}`}</small>`,
    formatDate(givenOn),
    nextDueOn && formatDate(nextDueOn),
    html`<span class="${status.tone}">${status.label}</span>`,
    vetName,
  ];
}
