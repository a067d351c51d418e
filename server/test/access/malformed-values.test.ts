import { expect, it } from 'vitest';
import { replaceField, sendApiRequest } from './api-request.js';
import { listExtremeValues, listMalformedValues } from './field-values.js';
import { type Field, type Operation, OPERATION_FIELDS, OPERATIONS } from './openapi-operations.js';
import { useRecords } from './records.js';
import { getValidRequest } from './valid-requests.js';

const { records } = await useRecords();
const operationsWithBody = OPERATIONS.filter(({ fields }) =>
  fields.some(({ location }) => location === 'body'),
);
const fieldsWithExtremeValues = OPERATION_FIELDS.filter(({ field }) => listExtremeValues(field).length > 0);

/** Sends the operation's valid request once for each of `values`, which replaces the value of `field`. */
function sendValues(operation: Operation, field: Field, values: unknown[]) {
  const request = getValidRequest(records, operation);
  return Promise.all(
    values.map(async (value) => ({
      value,
      ...(await sendApiRequest(operation, replaceField(request, field, value))),
    })),
  );
}

it.each(OPERATION_FIELDS)(
  '$operation.operationId returns 400 and names a malformed $field.name in its $field.location',
  async ({ operation, field }) => {
    const values = listMalformedValues(field);
    const body = { code: 'validation_failed', fieldErrors: { [field.name]: expect.any(String) } };

    const responses = await sendValues(operation, field, values);

    expect(responses).toMatchObject(values.map((value) => ({ value, status: 400, body })));
  },
);

it.each(fieldsWithExtremeValues)(
  '$operation.operationId returns no server error for an extreme $field.name',
  async ({ operation, field }) => {
    const responses = await sendValues(operation, field, listExtremeValues(field));

    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  },
);

it.each(operationsWithBody)(
  '$operationId returns 400 for a body that is not an object',
  async (operation) => {
    const response = await sendApiRequest(operation, { ...getValidRequest(records, operation), body: null });

    expect(response).toMatchObject({ status: 400, body: { fieldErrors: { body: expect.any(String) } } });
  },
);

it.each([
  ['an invalid percent-encoding', '/pets/%E0%A4%A'],
  ['a path parameter of 1,000 characters', `/pets/${'x'.repeat(1000)}`],
  ['a repeated query parameter', '/articles?search=cat&search=dog'],
])('returns 400 validation_failed for %s', async (_description, path) => {
  expect(await records.owner.get(path)).toMatchObject({ status: 400, body: { code: 'validation_failed' } });
});
