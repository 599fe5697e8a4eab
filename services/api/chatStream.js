import { createParser } from 'eventsource-parser';

import { ApiError } from './ApiError';
import { zChatDelta, zErrorResponse } from './generated/schemas';

function parseEventData(data, schema) {
  try {
    return schema.parse(JSON.parse(data));
  } catch {
    return null;
  }
}

/** Reads the server-sent events of one reply. `onText` receives the whole text so far. */
export function createChatStreamReader(onText) {
  let text = '';
  let readLength = 0;
  let isDone = false;
  let errorCode = null;

  function readDelta(data) {
    const delta = parseEventData(data, zChatDelta);
    if (delta) {
      text += delta.text;
    } else {
      errorCode = 'invalidModelOutput';
    }
  }

  const parser = createParser({
    onEvent({ event, data }) {
      if (errorCode !== null) return;
      if (event === 'delta') readDelta(data);
      if (event === 'done') isDone = true;
      if (event === 'error')
        errorCode = parseEventData(data, zErrorResponse)?.code ?? 'serverError';
    },
  });

  return {
    /** `responseText` is cumulative, as XMLHttpRequest gives it. */
    readResponseText(responseText) {
      const previousText = text;
      parser.feed(responseText.slice(readLength));
      readLength = responseText.length;
      if (text !== previousText) {
        onText(text);
      }
    },

    /** Throws an `ApiError` unless the stream held a whole reply. */
    getReplyText() {
      if (errorCode !== null) throw new ApiError(errorCode);
      if (!isDone) throw new ApiError('networkError');
      if (text.trim() === '') throw new ApiError('invalidModelOutput');
      return text;
    },
  };
}
