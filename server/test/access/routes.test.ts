import { describe, expect, it } from 'vitest';
import { sendApiRequest } from './api-request.js';
import { CALLER_NAMES, EXPECTED_STATUSES } from './expected-statuses.js';
import { OPERATIONS } from './openapi-operations.js';
import { PRIVATE_TEXT, useRecords } from './records.js';
import { getValidRequest } from './valid-requests.js';

const { records } = await useRecords();

it('declares the expected statuses of exactly the operations in openapi.json', () => {
  const operationIds = OPERATIONS.map(({ operationId }) => operationId);

  expect(Object.keys(EXPECTED_STATUSES).toSorted()).toEqual(operationIds.toSorted());
});

describe.each(OPERATIONS)('$operationId', (operation) => {
  const unrelatedCallers = CALLER_NAMES.map((callerName, columnIndex) => ({
    callerName,
    expectedStatus: EXPECTED_STATUSES[operation.operationId]?.[columnIndex],
  }));

  it('succeeds for the authorized caller', async () => {
    const response = await sendApiRequest(operation, getValidRequest(records, operation));

    expect(response).toMatchObject({ status: operation.successStatus });
  });

  it.each(unrelatedCallers)(
    'returns $expectedStatus and no private text to the unrelated caller $callerName',
    async ({ callerName, expectedStatus }) => {
      const request = { ...getValidRequest(records, operation), caller: records.unrelated[callerName] };

      const { status, body } = await sendApiRequest(operation, request);

      expect(status).toBe(expectedStatus);
      expect(Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body)).not.toContain(PRIVATE_TEXT);
    },
  );
});
