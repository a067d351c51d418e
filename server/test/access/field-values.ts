import type { Field, Schema } from './openapi-operations.js';

export const SPECIAL_TEXTS = ['<b>', "'; --", '%', '🐕', 'قطة', '\\'];

const UUID = '0b0e6f0c-6f0b-4a53-9d0e-0c5d4c1f7a11';

const MALFORMED_SORT_KEYS = [
  null,
  {},
  [],
  [1e30],
  ['2027-02-30T00:00:00Z', UUID],
  ['0000-01-01T00:00:00Z', UUID],
  ['2027-04-06T00:00:00Z', 'id'],
  [1, 'id'],
];

/** String fields with a format that openapi.json does not declare. */
const MALFORMED_STRINGS_BY_NAME: Record<string, string[]> = {
  cursor: MALFORMED_SORT_KEYS.map(encodeCursor),
  timeZone: ['+03:00', 'Europe/Atlantis'],
  locale: ['en_GB'],
  email: ['maya', 'maya@example.com\r\nBcc: zoe@example.com'],
  code: ['12345', '1234567'],
  phone: ['12'],
  clinicPhone: ['12'],
  version: ['1'],
};

const MALFORMED_STRINGS_BY_FORMAT: Record<string, string[]> = {
  uuid: ['1', `${UUID}0`],
  date: ['2027-02-30', '0000-01-01', '9999-12-31', 'infinity'],
  'date-time': ['2027-04-06', '2027-04-06T25:00:00Z', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z'],
};

const EXTREME_STRINGS_BY_FORMAT: Record<string, string[]> = {
  date: ['1900-01-01', '2199-12-31'],
  'date-time': ['1900-01-01T00:00:00+23:59', '2199-12-31T23:59:59.999999-23:59'],
};

export function isFreeText({ name, schema }: Field): boolean {
  const hasFormat = schema.enum ?? schema.pattern ?? MALFORMED_STRINGS_BY_NAME[name];
  return schema.type === 'string' && !hasFormat;
}

export function listMalformedValues(field: Field): unknown[] {
  const values = listValuesOutsideSchema(field);
  return field.location === 'body' ? [...values, ...listMalformedJsonValues(field.schema)] : values;
}

/** Lists values that the schema allows, at the limits of what PostgreSQL and the date library compute with. */
export function listExtremeValues({ schema }: Field): unknown[] {
  if (schema.type === 'number') {
    return [schema.minimum, schema.maximum, Number.MIN_VALUE];
  }
  return EXTREME_STRINGS_BY_FORMAT[schema.format ?? ''] ?? [];
}

function listValuesOutsideSchema(field: Field): unknown[] {
  switch (String(field.schema.type)) {
    case 'string':
      return listMalformedStrings(field);
    case 'number':
      return ['', 'NaN', 'Infinity', -1e308, 1e308];
    case 'integer':
      return ['1', 1.5, -(2 ** 31), 2 ** 31];
    case 'boolean':
    case 'array':
    case 'object':
      return ['true', 1];
    default:
      throw new Error(`Field ${field.name} has the unsupported type ${field.schema.type}`);
  }
}

function listMalformedStrings(field: Field): string[] {
  const { format = '', maxLength = 50 } = field.schema;
  return [
    'a\0b',
    'x'.repeat(maxLength + 1),
    ...(isFreeText(field) ? [] : [SPECIAL_TEXTS.join('')]),
    ...(MALFORMED_STRINGS_BY_FORMAT[format] ?? []),
    ...(MALFORMED_STRINGS_BY_NAME[field.name] ?? []),
  ];
}

/** A URL can hold none of these. */
function listMalformedJsonValues({ type, nullable }: Schema): unknown[] {
  return [
    type === 'object' ? [] : { toString: 1 },
    ...(type === 'string' ? [1, ['text'], '\ud83d'] : []),
    ...(nullable ? [] : [null]),
  ];
}

function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}
