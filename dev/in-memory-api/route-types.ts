import type { Account } from '@/core/api';
import type { paths } from '@/core/api/schema';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathWithMethod<M extends Method> = {
  [Path in keyof paths]: paths[Path] extends Record<M, object> ? Path : never;
}[keyof paths];

type JsonContent<Message> = Message extends { content: { 'application/json': infer Json } } ? Json : void;

type PathParameters<Operation> = Operation extends { parameters: { path: infer Path } } ? Path : unknown;

type QueryParameters<Operation> = Operation extends { parameters: { query?: infer Query } }
  ? { [Name in keyof Query]: string }
  : never;

type RequestBody<Operation> = Operation extends { requestBody?: infer Body } ? JsonContent<Body> : never;

type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 204)]>
  : never;

export interface Caller {
  readonly isAuthenticated: boolean;
  readonly session: { token: string; email: string };
  /** Reading it before setup responds with 403 `account_required`. */
  readonly account: Account;
}

interface RouteRequest<Operation> extends Caller {
  params: PathParameters<Operation>;
  /** The values as sent: numbers and booleans are strings. */
  query: QueryParameters<Operation>;
  body: RequestBody<Operation>;
}

/** Accepts only the routes of server/openapi.json, with their request and response types. */
export type Router = {
  [M in Method]: <Path extends PathWithMethod<M>>(
    path: Path,
    handler: (request: RouteRequest<paths[Path][M]>) => ResponseBody<paths[Path][M]>,
  ) => void;
};
