import type { ApiClient } from '../support/api-client.js';
import type { Field, Operation } from './openapi-operations.js';

export interface ApiRequest {
  caller: ApiClient;
  path?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

export function sendApiRequest(operation: Operation, { caller, path = {}, query, body }: ApiRequest) {
  const pathname = operation.pathTemplate.replace(/{(\w+)}/g, (_match, name: string) =>
    encodeURIComponent(String(path[name])),
  );
  return caller.sendRequest(operation.method, `${pathname}?${new URLSearchParams(query).toString()}`, body);
}

/** Returns a copy of `request` in which `field` has `value`. */
export function replaceField(request: ApiRequest, { location, name }: Field, value: unknown): ApiRequest {
  return { ...request, [location]: replaceNestedValue(request[location], name.split('.'), value) };
}

function replaceNestedValue(parent: unknown, [key, ...nestedKeys]: string[], value: unknown): unknown {
  if (key === undefined) {
    return value;
  }
  const children: Record<string, unknown> = Object(parent);
  const child = replaceNestedValue(children[key], nestedKeys, value);
  return key === '0' ? [child] : { ...children, [key]: child };
}
