import { AxiosError, CanceledError } from 'axios';

/** An axios adapter that answers from handlers, so that the real API client runs in tests. */
export class FakeServer {
  requests = [];
  #handlers = new Map();

  /** `handler(config)` returns or resolves to `{ status?, data }`. Other paths are unreachable. */
  handle(path, handler) {
    this.#handlers.set(path, handler);
  }

  respond(path, data, status = 200) {
    this.handle(path, () => ({ status, data }));
  }

  respondWithError(path, status, code) {
    this.respond(path, { code, message: code }, status);
  }

  adapter = async (config) => {
    this.requests.push(config);
    const handler = this.#handlers.get(config.url);
    if (!handler) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const cancellation = new Promise((_resolve, reject) => {
      config.signal?.addEventListener('abort', () => reject(new CanceledError()));
    });
    const response = {
      status: 200,
      headers: {},
      config,
      ...(await Promise.race([handler(config), cancellation])),
    };
    if (response.status >= 400) {
      throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };
}
