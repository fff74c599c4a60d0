/** What to print for a failed command: the cause in one line, without a stack. */
export function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error instanceof AggregateError) return explain(error.errors[0]);
  // Drizzle's own message is the whole query.
  if ('query' in error) return explain(error.cause);
  const { code, address, port, path } = error as {
    code?: string;
    address?: string;
    port?: number;
    path?: string;
  };
  if (code === 'EADDRINUSE') return `Port ${port} is in use. Stop what uses it, or choose another port.`;
  if (code === 'ECONNREFUSED') return `No database answers at ${address}:${port}. Is PostgreSQL running?`;
  if (code === 'ENOENT') return `There is no file ${path}.`;
  if (code === 'EISDIR') return 'That is a folder. Name the file in it.';
  return error.message;
}
