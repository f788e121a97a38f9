const STATUS_BY_CODE = {
  invalid_input: 400,
  unauthorized: 401,
  forbidden: 403,
  suspended: 403,
  deletion_pending: 403,
  not_found: 404,
  conflict: 409,
  already_made: 409,
  too_large: 413,
  update_required: 426,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  storage_full: 507,
} as const;

export type CommonErrorCode = keyof typeof STATUS_BY_CODE;

/** A feature's own code, such as `rule_limit`, is a refusal of a well-formed request. */
const REFUSED = 422;

export interface ErrorBody {
  error: { code: string; message: string; fields?: Record<string, string>; retryAfterSeconds?: number };
}

/** Screens branch on `code` and translate it. `message` is English, for developers and logs. */
export class ApiError extends Error {
  readonly code: CommonErrorCode | (string & {});
  /** What is wrong with each input field, by its dotted path. */
  readonly fields?: Record<string, string>;
  /** For how long a limit still holds. */
  retryAfterSeconds?: number;

  constructor(code: ApiError['code'], message: string, fields?: Record<string, string>) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.fields = fields;
  }

  get status() {
    return Object.hasOwn(STATUS_BY_CODE, this.code) ? STATUS_BY_CODE[this.code as CommonErrorCode] : REFUSED;
  }

  toBody(): ErrorBody {
    const { code, message, fields, retryAfterSeconds } = this;
    return { error: { code, message, fields, retryAfterSeconds } };
  }
}
