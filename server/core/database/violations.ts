/** The name of the constraint or unique index that an error says was broken. Drizzle wraps the driver's error. */
function brokenConstraint(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  return 'constraint' in error && typeof error.constraint === 'string'
    ? error.constraint
    : brokenConstraint(error.cause);
}

/** For `.catch`: turns the database's invariants into the refusals that they stand for. */
export const refusing =
  (refusals: Readonly<Record<string, () => Error>>) =>
  (error: unknown): never => {
    throw refusals[brokenConstraint(error) ?? '']?.() ?? error;
  };
