/**
 * `code` is one of the server's error codes, or `networkError`, `timeout`, `cancelled` or
 * `serverError` for a failure without one.
 */
export class ApiError extends Error {
  constructor(code, options) {
    super(`API request failed with code ${code}.`, options);
    this.name = 'ApiError';
    this.code = code;
  }
}
