import { Validator } from '@seriousme/openapi-schema-validator';
import { routes, SPECIALTIES, TEXT_LIMITS } from '@therapist-finder/contract';
import Fastify from 'fastify';
import { expect, it } from 'vitest';

import { openApiRoutes } from './routes';

const app = Fastify();
openApiRoutes({ app });
const document = (await app.inject('/openapi.json')).json();
const jsonOf = ({ content }) => content['application/json'].schema;

it('is a valid OpenAPI document with every route of the contract', async () => {
  expect(await new Validator().validate(document)).toEqual({ valid: true });
  const operations = Object.values(document.paths).flatMap(Object.values);
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
    Object.keys(routes).sort(),
  );
});

it('says which calls need a token', () => {
  expect(document.paths['/auth/verify'].post.security).toEqual([]);
  expect(document.paths['/me'].get.security).toEqual([{ token: [] }]);
});

it('carries the parameters, choices and limits that the server enforces', () => {
  expect(document.paths['/therapists/{id}'].get.parameters).toEqual([
    { name: 'id', in: 'path', required: true, schema: { type: 'string', format: 'uuid' } },
  ]);
  expect(document.paths['/therapists'].get.parameters).toContainEqual({
    name: 'specialty',
    in: 'query',
    required: false,
    schema: { type: 'array', items: { type: 'string', enum: SPECIALTIES } },
  });

  const { requestBody, responses } = document.paths['/connections'].post;
  expect(jsonOf(requestBody).required).toEqual(['therapist_id']);
  expect(jsonOf(requestBody).properties.request_message.anyOf).toContainEqual({
    type: 'string',
    maxLength: TEXT_LIMITS.requestMessage,
  });
  expect(jsonOf(responses[200]).required).toContain('peer');
});
