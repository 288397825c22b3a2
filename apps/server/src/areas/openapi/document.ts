import { errorReplySchema, routes, type Route } from '@therapist-finder/contract';
import * as z from 'zod';

const REFUSAL = { $ref: '#/components/responses/Refusal' };
const IMAGE = { 'application/octet-stream': { schema: { contentMediaType: 'image/*' } } };

function jsonSchemaOf(schema: z.ZodType, io: 'input' | 'output') {
  const { $schema: _dialect, ...described } = z.toJSONSchema(schema, {
    io,
    override({ jsonSchema }) {
      // The format says it, and the pattern is hundreds of characters long.
      if (jsonSchema.format) delete jsonSchema.pattern;
      // Replies may gain fields.
      if (io === 'output' && jsonSchema.additionalProperties === false) {
        delete jsonSchema.additionalProperties;
      }
    },
  });
  return described;
}

function jsonContent(schema: z.ZodType, io: 'input' | 'output') {
  return { 'application/json': { schema: jsonSchemaOf(schema, io) } };
}

function parametersOf(schema: z.ZodType | undefined, place: 'path' | 'query') {
  if (!schema) return [];
  const { properties = {}, required = [] } = jsonSchemaOf(schema, 'input');
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

function operationOf(name: string, route: Route) {
  const content = route.upload ? IMAGE : route.body && jsonContent(route.body, 'input');
  const success = route.reply
    ? { 200: { description: 'Done', content: jsonContent(route.reply, 'output') } }
    : { 204: { description: 'Done' } };
  return {
    operationId: name,
    summary: route.summary,
    tags: [route.path.split('/')[1]],
    security: route.public ? [] : [{ token: [] }],
    parameters: [...parametersOf(route.params, 'path'), ...parametersOf(route.query, 'query')],
    requestBody: content && { required: true, content },
    responses: { ...success, '4XX': REFUSAL, '5XX': REFUSAL },
  };
}

/** The contract's route table as an OpenAPI document. */
export function openApiDocument(version: string) {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const [name, route] of Object.entries<Route>(routes)) {
    const operations = (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[route.method.toLowerCase()] = operationOf(name, route);
  }
  return {
    openapi: '3.1.0',
    info: {
      title: 'Therapist Finder',
      version,
      description: 'Messages are sent over Socket.IO, which docs/api.md describes.',
      license: { name: 'MIT', identifier: 'MIT' },
    },
    servers: [{ url: '/' }],
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refusal: {
          description: 'The call was refused, or it failed',
          content: jsonContent(errorReplySchema, 'output'),
        },
      },
    },
  };
}
