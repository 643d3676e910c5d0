/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const OUTAGE_STATE = /^(08|53|57|25P03)/;
const OUTAGE_CODE = /^(RUNTIME\.TRANSACTION_(TIMEOUT|\w+_FAILED)|ECONN\w+|EPIPE|ETIMEDOUT)$/;
/** pg reports these as plain errors, with no code. */
const OUTAGE_MESSAGE =
  /^(Query read timeout|Connection terminated|timeout e|Client .* not queryable)/;

/** Whether an error means that the database is slow or out of reach, not that a query is wrong. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { kind, sqlState, code } = error as Error & Record<string, unknown>;
  return (
    kind === 'sql_connection' ||
    OUTAGE_STATE.test(String(sqlState ?? code)) ||
    OUTAGE_CODE.test(String(code)) ||
    OUTAGE_MESSAGE.test(error.message) ||
    isOutage(error.cause)
  );
}
