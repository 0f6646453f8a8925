/** A failure that the developer can fix. `message` is one line that says how. */
export class StartupError extends Error {}

/** Prints a `StartupError` with no stack trace and exits. Rethrows any other error. */
export function exitOnStartupError(error: unknown): never {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
