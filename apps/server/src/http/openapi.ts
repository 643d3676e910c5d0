import type { Endpoint } from '@fmp/contract/endpoint';
import { ERROR_STATUS, ErrorBody, type ErrorCode } from '@fmp/contract/errors';
import { type JsonSchema, toJsonSchema } from '@valibot/to-json-schema';
import type { GenericSchema } from 'valibot';

function schemaOf(schema: GenericSchema): JsonSchema {
  const { $schema: _, ...converted } = toJsonSchema(schema, {
    target: 'draft-2020-12',
    typeMode: 'input',
    ignoreActions: ['check', 'partial_check', 'trim'],
  });
  return converted;
}

function json(schema: JsonSchema): object {
  return { 'application/json': { schema } };
}

function parameters(where: 'path' | 'query', object?: GenericSchema): object[] {
  if (!object) return [];
  const { properties = {}, required = [] } = schemaOf(object);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: where,
    required: required.includes(name),
    schema,
  }));
}

function refusals({ access, params, query, body, errors = [] }: Endpoint): object {
  const codes: ErrorCode[] = [...errors, 'rate_limited', 'unavailable'];
  if (access === 'user') codes.push('unauthorized');
  if (params || query || body) codes.push('invalid_request');
  if (body) codes.push('too_large');
  return Object.fromEntries(
    codes.map((code) => [
      ERROR_STATUS[code],
      {
        description: codes.filter((other) => ERROR_STATUS[other] === ERROR_STATUS[code]).join(', '),
        content: json({ $ref: '#/components/schemas/Error' }),
      },
    ]),
  );
}

function operation(endpoint: Endpoint): object {
  const { summary, access, params, query, body, response, conditional } = endpoint;
  return {
    summary,
    security: access === 'user' ? [{ bearer: [] }] : [],
    parameters: [...parameters('path', params), ...parameters('query', query)],
    requestBody: body && { required: true, content: json(schemaOf(body)) },
    responses: {
      ...(response
        ? { 200: { description: 'OK', content: json(schemaOf(response)) } }
        : { 204: { description: 'Done' } }),
      ...(conditional && { 304: { description: 'Unchanged since the ETag in If-None-Match' } }),
      ...refusals(endpoint),
    },
  };
}

export function openApiDocument(endpoints: Endpoint[]): object {
  const paths: Record<string, object> = {};
  for (const endpoint of endpoints) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method]: operation(endpoint) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Football Match Probability', version: '1.0.0' },
    paths,
    components: {
      schemas: { Error: schemaOf(ErrorBody) },
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
    },
  };
}
