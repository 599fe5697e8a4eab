import { AxiosError, create, isCancel } from 'axios';

import { ApiError } from './ApiError';
import { zErrorResponse } from './generated/schemas';

const TIMEOUT_MS = 45_000;
const TIMEOUT_CODES = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

// For a reverse proxy's responses, which have no error body.
const CODES_BY_STATUS = {
  413: 'payloadTooLarge',
  429: 'dailyLimitReached',
  504: 'upstreamTimeout',
};

function getErrorCode(error) {
  if (isCancel(error)) return 'cancelled';
  if (TIMEOUT_CODES.includes(error.code)) return 'timeout';
  if (!error.response) return 'networkError';
  const { data, status } = error.response;
  return zErrorResponse.safeParse(data).data?.code ?? CODES_BY_STATUS[status] ?? 'serverError';
}

/** `adapter` replaces axios's transport. Every method rejects with an `ApiError`. */
export function createApiClient({ baseUrl, adapter }) {
  const http = create({ baseURL: baseUrl, timeout: TIMEOUT_MS, adapter });

  /** Resolves to the response body. `config` is an axios request config. */
  async function sendRequest(config) {
    try {
      return (await http.request(config)).data;
    } catch (error) {
      throw new ApiError(getErrorCode(error), { cause: error });
    }
  }

  async function requestValidData(config, schema, invalidDataCode) {
    const parsed = schema.safeParse(await sendRequest(config));
    if (!parsed.success) {
      throw new ApiError(invalidDataCode, { cause: parsed.error });
    }
    return parsed.data;
  }

  return {
    sendRequest,

    getJson: (url, { schema, params, signal }) =>
      requestValidData({ url, params, signal }, schema, 'serverError'),

    /** Posts a form to a model route. Invalid output is requested once more. */
    postModelForm(url, { form, schema, signal }) {
      const config = { method: 'post', url, data: form, signal };
      return retryInvalidOutput(() => requestValidData(config, schema, 'invalidModelOutput'));
    },
  };
}

export async function retryInvalidOutput(sendModelRequest) {
  try {
    return await sendModelRequest();
  } catch (error) {
    if (error.code !== 'invalidModelOutput') {
      throw error;
    }
    return sendModelRequest();
  }
}
