import { format } from 'node:util';

const messages: string[] = [];
const expectedPatterns: RegExp[] = [];
const handlers: { pattern: RegExp; onMessage(): unknown }[] = [];

function recordMessage(...values: unknown[]) {
  const message = format(...values);
  const handler = handlers.find(({ pattern }) => pattern.test(message));
  if (handler) handler.onMessage();
  else messages.push(message);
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

/** For the rest of the test file, output that matches `pattern` calls `onMessage` and is allowed. */
export function handleConsoleOutput(pattern: RegExp, onMessage: () => unknown) {
  handlers.push({ pattern, onMessage });
}

/** Fails a test that logs a warning or an error which it does not expect. */
export function setUpConsoleCheck() {
  console.warn = recordMessage;
  console.error = recordMessage;
  afterEach(checkMessages);
  afterAll(checkMessages);
}
