import { type Endpoint, pathOf, REQUEST_PARTS } from '@fmp/contract/endpoint';

/** A request's `params`, `query` and `body`. */
type RequestParts = Record<string, Record<string, unknown>>;

/** A value as it is sent: in a JSON body, and percent-encoded in a path or query. */
interface WireValue {
  json: string;
  url: string;
}

const PLACEHOLDER = 'PLACEHOLDER';

function isContainer(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Builds a request with every field of `endpoint`, taking each from `values` by its name. */
export function buildRequest(endpoint: Endpoint, values: Record<string, unknown>): RequestParts {
  const request: RequestParts = {};
  for (const part of REQUEST_PARTS) {
    const schema = endpoint[part];
    if (!schema || !('entries' in schema)) continue;
    const names = Object.keys(schema.entries as object);
    request[part] = Object.fromEntries(names.map((name) => [name, values[name]]));
  }
  return request;
}

/** Lists the dot paths of primitive values, such as `body.rows.home.0.scored`. */
export function listFields(container: Record<string, unknown>): string[] {
  // The items of an array share one schema, so the first represents them all.
  const entries = Object.entries(Array.isArray(container) ? container.slice(0, 1) : container);
  return entries.flatMap(([key, value]) =>
    isContainer(value) ? listFields(value).map((field) => `${key}.${field}`) : key,
  );
}

export function encodeValue(value: unknown): WireValue {
  const json = JSON.stringify(value);
  return { json, url: encodeURIComponent(typeof value === 'string' ? value : json) };
}

function insertPlaceholder(request: RequestParts, field: string): RequestParts {
  const copy = structuredClone(request);
  const keys = field.split('.');
  let parent: Record<string, unknown> = copy;
  for (const key of keys.slice(0, -1)) parent = parent[key] as Record<string, unknown>;
  parent[keys.at(-1) ?? ''] = PLACEHOLDER;
  return copy;
}

/**
 * Serialises `request` with `field` replaced by `value`. The replacement is made in the serialised
 * text, so that `value` can be something that no encoder would produce.
 */
export function mutateRequest(
  endpoint: Endpoint,
  request: RequestParts,
  { field, value }: { field: string; value: WireValue },
): { path: string; body?: string } {
  const { params, query, body } = insertPlaceholder(request, field);
  const pathname = pathOf(endpoint, params as Record<string, string>);
  const search = new URLSearchParams(query as Record<string, string>).toString();
  return {
    path: `${pathname}?${search}`.replace(PLACEHOLDER, () => value.url),
    body: body && JSON.stringify(body).replace(`"${PLACEHOLDER}"`, () => value.json),
  };
}
