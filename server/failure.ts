/** One line, with no stack. */
export function describeFailure(error: unknown): string {
  // Node reports a host with several addresses as one error for each, under an empty message.
  if (error instanceof AggregateError) return error.errors.map(describeFailure).join(', ');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeFailure(error.cause)}` : error.message;
}

export function exitWithFailure(error: unknown): never {
  console.error(describeFailure(error));
  process.exit(1);
}
