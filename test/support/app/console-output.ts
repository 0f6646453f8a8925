import { format } from 'node:util';

const messages: string[] = [];
const expectedPatterns: RegExp[] = [];

function recordMessage(...values: unknown[]) {
  messages.push(format(...values));
}

function checkMessages() {
  const output = [...new Set(messages.splice(0))];
  const patterns = expectedPatterns.splice(0);
  const failures = [
    ...output
      .filter((message) => !patterns.some((pattern) => pattern.test(message)))
      .map((message) => `unexpected console output: ${message}`),
    ...patterns
      .filter((pattern) => !output.some((message) => pattern.test(message)))
      .map((pattern) => `no console output matched ${pattern}`),
  ];
  if (failures.length > 0) throw new Error(failures.join('\n\n'));
}

/** The current test must log a warning or an error that matches `pattern`. */
export function expectConsoleOutput(pattern: RegExp) {
  expectedPatterns.push(pattern);
}

/** Fails a test that logs a warning or an error which it does not expect. */
export function setUpConsoleCheck() {
  console.warn = recordMessage;
  console.error = recordMessage;
  afterEach(checkMessages);
  afterAll(checkMessages);
}
