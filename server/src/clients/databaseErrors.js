// Connection exceptions, a read-only standby, a deadlock, exhausted resources and shutdowns.
const UNAVAILABLE_SQLSTATE = /^(08|25006|40P01|53|57P)/;
const NETWORK_SYSCALLS = ['connect', 'getaddrinfo'];
const NETWORK_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EHOSTUNREACH', 'EPIPE', 'ETIMEDOUT'];

// pg gives its own errors no code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** Returns true if `error` means that PostgreSQL cannot run a statement now, but may on a retry. */
export function isDatabaseUnavailable(error) {
  return (
    error.severity === 'FATAL' ||
    UNAVAILABLE_SQLSTATE.test(error.code) ||
    NETWORK_SYSCALLS.includes(error.syscall) ||
    NETWORK_ERROR_CODES.includes(error.code) ||
    CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}

/** Returns one line that tells an operator why a command or the server's start failed. */
export function describeFatalError(error) {
  // The AggregateError of a host with several addresses has no message.
  const cause = error.message || error.code;
  return isDatabaseUnavailable(error) ? `cannot use PostgreSQL at DATABASE_URL: ${cause}` : cause;
}
