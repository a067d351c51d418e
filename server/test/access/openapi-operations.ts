import { readFileSync } from 'node:fs';

export interface Schema {
  $ref?: string;
  allOf?: Schema[];
  type?: string;
  format?: string;
  pattern?: string;
  enum?: unknown[];
  nullable?: boolean;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
}

export interface Field {
  location: 'path' | 'query' | 'body';
  /** The key in fieldErrors, such as rules.0.start. */
  name: string;
  schema: Schema;
}

export interface Operation {
  operationId: string;
  method: string;
  pathTemplate: string;
  successStatus: number;
  fields: Field[];
}

interface OperationObject {
  operationId: string;
  parameters: { in: 'path' | 'query'; name: string; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
  responses: Record<string, unknown>;
}

const document: {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, Schema> };
} = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

export const OPERATIONS: Operation[] = Object.entries(document.paths).flatMap(([pathTemplate, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    operationId: operation.operationId,
    method: method.toUpperCase(),
    pathTemplate,
    successStatus: Number(Object.keys(operation.responses)[0]),
    fields: listFields(operation),
  })),
);

/** Every parameter and body field of every operation. */
export const OPERATION_FIELDS = OPERATIONS.flatMap((operation) =>
  operation.fields.map((field) => ({ operation, field })),
);

function listFields({ parameters, requestBody }: OperationObject): Field[] {
  const bodySchema = resolveSchema(requestBody?.content['application/json']?.schema);
  return [
    ...parameters.map(({ in: location, name, schema }) => ({
      location,
      name,
      schema: resolveSchema(schema),
    })),
    ...listBodyFields(bodySchema, ''),
  ];
}

function listBodyFields({ items, properties = {} }: Schema, namePrefix: string): Field[] {
  return Object.entries(items ? { 0: items } : properties).flatMap(([key, childSchema]) => {
    const field: Field = { location: 'body', name: namePrefix + key, schema: resolveSchema(childSchema) };
    return [field, ...listBodyFields(field.schema, `${field.name}.`)];
  });
}

function resolveSchema(schema: Schema = {}): Schema {
  const schemaName = (schema.allOf?.[0] ?? schema).$ref?.split('/').at(-1);
  return schemaName ? { ...document.components.schemas[schemaName], ...schema } : schema;
}
