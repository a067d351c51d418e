import { describe, expect, it } from 'vitest';
import { createTestArticle, listArticleIds } from '../support/articles.js';
import { createTestAnswer, listQuestionIds } from '../support/consultations.js';
import { listDataTableNames } from '../support/test-database.js';
import { changeVetProfile } from '../support/vets.js';
import { replaceField, sendApiRequest } from './api-request.js';
import { isFreeText, SPECIAL_TEXTS } from './field-values.js';
import { OPERATION_FIELDS } from './openapi-operations.js';
import { useRecords } from './records.js';
import { getValidRequest } from './valid-requests.js';

const FULL_TEXT_SEARCH_PATHS = [
  '/articles?search=',
  '/questions?search=',
  '/moderation/verified-vets?query=',
];

const { server, records } = await useRecords();
const textFields = OPERATION_FIELDS.filter(({ field }) => isFreeText(field));
const bodyFields = textFields.filter(({ field }) => field.location === 'body');
const searchFields = textFields.filter(({ field }) => field.location === 'query');

async function readAllRowsAsJson() {
  const tableNames = await listDataTableNames(server.database);
  const selections = tableNames.map((name) => `SELECT to_json(${name}) FROM ${name}`);
  return JSON.stringify(await server.database.query(selections.join(' UNION ALL ')));
}

it.each(bodyFields)('$operation.operationId stores $field.name unchanged', async ({ operation, field }) => {
  const text = SPECIAL_TEXTS.join(' ');

  const response = await sendApiRequest(
    operation,
    replaceField(getValidRequest(records, operation), field, text),
  );

  expect(response.status).toBe(operation.successStatus);
  expect(await readAllRowsAsJson()).toContain(JSON.stringify(text));
});

describe.each(SPECIAL_TEXTS)('a search for %s', (text) => {
  it.each(searchFields)('succeeds in $operation.operationId', async ({ operation, field }) => {
    const response = await sendApiRequest(
      operation,
      replaceField(getValidRequest(records, operation), field, text),
    );

    expect(response.status).toBe(200);
  });

  it('in /vets finds only the clinic with that text', async () => {
    await changeVetProfile(records.vet, { clinicName: `Clinic ${text}` });

    const { body } = await records.owner.get(
      `/vets?lat=52.52&lng=13.405&radius=10&name=${encodeURIComponent(text)}`,
    );

    expect(body.items).toMatchObject([{ id: records.vet.id, clinicName: `Clinic ${text}` }]);
  });

  it('after a word in /moderation/verified-vets finds only the clinic with that name', async () => {
    const clinicName = `Zebra ${text}`;
    await changeVetProfile(records.vet, { clinicName });

    const { body } = await records.unrelated.moderator.get(
      `/moderation/verified-vets?query=${encodeURIComponent(clinicName)}`,
    );

    expect(body.items).toMatchObject([{ id: records.vet.id, clinicName }]);
  });
});

describe.each(FULL_TEXT_SEARCH_PATHS)('the full-text search of %s', (searchPath) => {
  it.each(["'; --", '%', '\\'])('finds nothing for the punctuation %s', async (text) => {
    const { body } = await records.unrelated.moderator.get(searchPath + encodeURIComponent(text));

    expect(body.items).toEqual([]);
  });
});

describe.each(['🐕', 'قطة'])('a full-text search for %s', (text) => {
  const query = `?search=${encodeURIComponent(text)}`;

  it('finds only the article with that text', async () => {
    const article = await createTestArticle(records.vet, { body: `About ${text}` });

    expect(await listArticleIds(records.owner, `/articles${query}`)).toEqual([article.id]);
  });

  it('finds only the question with that text in an answer', async () => {
    await createTestAnswer(records.vet, records.openQuestion.id, { body: `About ${text}` });

    expect(await listQuestionIds(records.owner, `/questions${query}`)).toEqual([records.openQuestion.id]);
  });
});
