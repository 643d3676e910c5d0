/**
 * SQLSTATEs: connection exception, insufficient resources, operator intervention, idle transaction
 * timeout, and a write to a read-only server, which is what a demoted primary reports.
 */
const OUTAGE_STATE = /^(08|53|57|25P03|25006)/;
/** These fail with many codes: a missing Unix socket, an unknown host, no route. */
const OUTAGE_SYSCALL = /^(connect|getaddrinfo)$/;
const OUTAGE_CODE = /^(RUNTIME\.TRANSACTION_(TIMEOUT|\w+_FAILED)|ECONN\w+|EPIPE|ETIMEDOUT)$/;
/** pg reports these as plain errors, with no code. */
const OUTAGE_MESSAGE =
  /^(Query read timeout|Connection terminated|timeout e|Client .* not queryable)/;

/** Whether an error means that the database is slow or out of reach, not that a query is wrong. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  // A host with several addresses fails with one error for each.
  if (error instanceof AggregateError && error.errors.some(isOutage)) return true;
  const { kind, sqlState, code, syscall } = error as Error & Record<string, unknown>;
  return (
    kind === 'sql_connection' ||
    OUTAGE_STATE.test(String(sqlState ?? code)) ||
    OUTAGE_CODE.test(String(code)) ||
    OUTAGE_SYSCALL.test(String(syscall)) ||
    OUTAGE_MESSAGE.test(error.message) ||
    isOutage(error.cause)
  );
}
