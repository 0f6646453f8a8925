import { z } from 'zod';

import { fillPlaceholders, findPlaceholders, type PlaceholderValues } from './placeholders';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

function getUrlProblem(url: string): string | null {
  if (!URL.canParse(url)) return 'expected an absolute URL';
  const { protocol, hostname, username, password } = new URL(url);
  if (username || password) return 'expected credentials in a header, not before the host';
  if (hostname.includes('{')) return 'expected no placeholder in the host';
  const isLoopbackHttp = protocol === 'http:' && LOOPBACK_HOSTNAMES.includes(hostname);
  return protocol === 'https:' || isLoopbackHttp ? null : 'expected HTTPS or a loopback host';
}

const urlSchema = z.string().superRefine((url, context) => {
  const problem = getUrlProblem(url);
  if (problem) context.addIssue(problem);
});

const patternSchema = z.string().transform((source, context) => {
  try {
    return new RegExp(source);
  } catch {
    context.addIssue('expected a regular expression');
    return z.NEVER;
  }
});

export const requestTemplateSchema = z
  .strictObject({
    method: z.enum(['GET', 'POST', 'PUT']),
    url: urlSchema,
    headers: z
      .record(
        z.string().regex(/^[\w-]+$/),
        z.string().regex(/^[ -~]*$/, 'expected printable ASCII'),
      )
      .default({}),
    json: z
      .union([z.looseObject({}), z.array(z.unknown())], 'expected an object or an array')
      .optional(),
    form: z.record(z.string(), z.string()).optional(),
    successPattern: patternSchema.optional(),
  })
  .refine(({ json, form }) => !(json && form), 'expected json or form, not both')
  .refine(({ method, json, form }) => method !== 'GET' || !(json || form), {
    path: ['method'],
    message: 'expected POST or PUT with a body',
  });

/** The operator's description of a provider's HTTP request. Its strings can hold placeholders. */
export type RequestTemplate = z.output<typeof requestTemplateSchema>;

function listStrings(value: unknown): string[] {
  return typeof value === 'string' ? [value] : Object.values(value ?? {}).flatMap(listStrings);
}

/** Returns the placeholders of `template` that are not in `knownNames`. */
export function findUnknownPlaceholders(template: RequestTemplate, knownNames: string[]): string[] {
  return listStrings(template)
    .flatMap(findPlaceholders)
    .filter((name) => !knownNames.includes(name));
}

function encodeUrlValue(value: string): string {
  // A URL parser resolves these path segments even when they are percent-encoded.
  if (value === '.' || value === '..') throw new Error('a URL value must not be a dot segment');
  return encodeURIComponent(value);
}

function fillEntries(
  templates: Record<string, string>,
  values: PlaceholderValues,
  encodeValue?: (value: string) => string,
): [string, string][] {
  return Object.entries(templates).map(([name, template]) => [
    name,
    fillPlaceholders(template, values, encodeValue),
  ]);
}

/** The type of the result sets the request's default `Content-Type`. */
function buildBody(
  { json, form }: RequestTemplate,
  values: PlaceholderValues,
): URLSearchParams | Blob | null {
  if (form) return new URLSearchParams(fillEntries(form, values));
  if (!json) return null;
  const jsonText = JSON.stringify(json, (_key, value: unknown) =>
    typeof value === 'string' ? fillPlaceholders(value, values) : value,
  );
  return new Blob([jsonText], { type: 'application/json' });
}

/** Returns the request of `template`, with each of `values` encoded for its position. */
export function buildRequest(template: RequestTemplate, values: PlaceholderValues): Request {
  return new Request(fillPlaceholders(template.url, values, encodeUrlValue), {
    method: template.method,
    headers: fillEntries(template.headers, values, encodeURIComponent),
    body: buildBody(template, values),
  });
}
