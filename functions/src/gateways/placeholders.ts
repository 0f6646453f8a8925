const PLACEHOLDER_PATTERN = /\{\{([^{}]*)\}\}/g;

export type PlaceholderValues = Record<string, string>;

/** Returns the name of each `{{name}}` in `template`. */
export function findPlaceholders(template: string): string[] {
  return [...template.matchAll(PLACEHOLDER_PATTERN)].map(([, name = '']) => name);
}

/** Replaces each `{{name}}` in one pass, so that a value is never read as a template. */
export function fillPlaceholders(
  template: string,
  values: PlaceholderValues,
  encodeValue: (value: string) => string = String,
): string {
  return template.replace(PLACEHOLDER_PATTERN, (placeholder, name: string) => {
    const value = values[name];
    if (value === undefined) throw new Error(`placeholder ${placeholder} has no value`);
    return encodeValue(value);
  });
}
