import openApiDocument from '../../server/openapi.json';
import { createInMemoryApi } from '.';

it('has exactly the routes of server/openapi.json', () => {
  const expectedRouteNames = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );

  expect(createInMemoryApi().listRouteNames().sort()).toEqual(expectedRouteNames.sort());
});
