// Generates the app's API types and input limits from server/openapi.json.
import { readFile, rename, writeFile } from 'node:fs/promises';

import openapiTS, { astToString } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';

const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';

interface Schema {
  anyOf?: Schema[];
  maxItems?: number;
  maxLength?: number;
  properties?: Record<string, Schema>;
}

/** Indexed by schema name, then by property name. */
type Limits = Record<string, Record<string, number>>;

/** Returns the `maxLength` or `maxItems` of a property schema, or of its non-null variant. */
function findLimit(schema: Schema): number | undefined {
  return [schema, ...(schema.anyOf ?? [])]
    .map((variant) => variant.maxLength ?? variant.maxItems)
    .find(Boolean);
}

function collectLimits(schemas: Record<string, Schema>): Limits {
  const limits: Limits = {};
  for (const [schemaName, { properties = {} }] of Object.entries(schemas)) {
    for (const [propertyName, propertySchema] of Object.entries(properties)) {
      const limit = findLimit(propertySchema);
      if (limit !== undefined) limits[schemaName] = { ...limits[schemaName], [propertyName]: limit };
    }
  }
  return limits;
}

/** Renames a temporary file into place, so that a running bundler never reads a partial file. */
async function writeSourceFile(path: string, source: string): Promise<void> {
  const formattedSource = await format(HEADER + source, { ...(await resolveConfig(path)), filepath: path });
  const temporaryPath = `${path}.${process.pid}.tmp`;
  await writeFile(temporaryPath, formattedSource);
  await rename(temporaryPath, path);
}

const document = JSON.parse(await readFile('server/openapi.json', 'utf8'));
const limits = collectLimits(document.components.schemas);
const types = astToString(await openapiTS(document, { defaultNonNullable: false }));

await writeSourceFile('src/core/api/schema.ts', types);
await writeSourceFile('src/core/api/limits.ts', `export const limits = ${JSON.stringify(limits)} as const;`);
