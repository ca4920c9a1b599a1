import {
  Refusal,
  statusOf,
  type ErrorCode,
  type Fault,
  type Problem,
} from '@steelyard/ledger';

/** `offline` also stands for a timeout, and for an answer that isn't our API's. */
export type FailureCode =
  | ErrorCode
  | 'offline'
  | 'storage_failed'
  | 'bad_address'
  | 'insecure_address'
  | 'queue_waiting';

interface Details {
  problem?: Problem;
  retryAfterS?: number;
  cause?: unknown;
}

/** Its message is the code alone, so that no log or crash report learns of a name or token. */
export class ApiError extends Error {
  readonly code: FailureCode;
  readonly status: number | null;
  readonly fields: Fault[];
  readonly problem: Problem | null;
  readonly retryAfterS: number | null;

  constructor(code: FailureCode, {problem, retryAfterS, cause}: Details = {}) {
    super(code, {cause});
    this.name = 'ApiError';
    this.code = code;
    this.status = problem?.status ?? null;
    this.fields = problem?.fields ?? [];
    this.problem = problem ?? null;
    this.retryAfterS = retryAfterS ?? null;
  }
}

const problemOf = ({code, message, extra}: Refusal): Problem => ({
  ...extra,
  code,
  status: statusOf[code],
  title: code,
  detail: message,
});

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  return error instanceof Refusal
    ? new ApiError(error.code, {problem: problemOf(error)})
    : new ApiError('internal', {cause: error});
}
