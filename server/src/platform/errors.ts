/** Something that the operator must put right. Printed without a stack trace. */
export class OperatorError extends Error {
  override name = 'OperatorError';
}

/** The storage can't do its job right now, and may later. */
export class StorageOutage extends Error {
  override name = 'StorageOutage';
}

export class DiskFull extends StorageOutage {
  override name = 'DiskFull';
}

export class MissingObject extends Error {
  override name = 'MissingObject';

  constructor(key: string) {
    super(`Nothing is stored at ${key}`);
  }
}

/** The error and its causes, outermost first. */
export function causeChain(error: unknown): Error[] {
  return error instanceof Error ? [error, ...causeChain(error.cause)] : [];
}

/** The innermost Node error code or SQLSTATE. */
export function errorCode(error: unknown): string | undefined {
  return causeChain(error)
    .map(link => ('code' in link ? link.code : undefined))
    .findLast(code => typeof code === 'string');
}

// SQLSTATE classes 08, 53, 57 and 58: connection, resources, shutdown and I/O.
const OUTAGE_CODES =
  /^((08|53|57|58)\w{3}|ENOSPC|EDQUOT|EIO|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;

// node-postgres gives these no code.
const LOST_CONNECTION =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client has encountered a connection error)/;

/** True for a full disk, and for a database or storage that is out of reach. */
export function isOutage(error: unknown): boolean {
  return (
    OUTAGE_CODES.test(errorCode(error) ?? '') ||
    causeChain(error).some(
      link =>
        link instanceof StorageOutage || LOST_CONNECTION.test(link.message)
    )
  );
}
