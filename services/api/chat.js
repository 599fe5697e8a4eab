import { ApiError } from './ApiError';
import { createChatStreamReader } from './chatStream';
import { retryInvalidOutput } from './client';
import { createProfileField } from './profileField';

const IDLE_TIMEOUT_MS = 45_000;

async function requestReply(client, { form, signal, onText }) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let timeoutId = setTimeout(abortRequest, IDLE_TIMEOUT_MS);

  const reader = createChatStreamReader((text) => {
    if (!controller.signal.aborted) {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
      onText(text);
    }
  });

  signal.addEventListener('abort', abortRequest);
  try {
    const responseText = await client.sendRequest({
      method: 'post',
      url: '/chat',
      data: form,
      headers: { Accept: 'text/event-stream' },
      signal: controller.signal,
      // Axios's timeout covers the whole response, and would cut off a long reply.
      timeout: 0,
      onDownloadProgress: ({ event }) => reader.readResponseText(event.target.responseText),
    });
    reader.readResponseText(String(responseText));
    return reader.getReplyText();
  } catch (error) {
    const isTimedOut = controller.signal.aborted && !signal.aborted;
    throw isTimedOut ? new ApiError('timeout', { cause: error }) : error;
  } finally {
    clearTimeout(timeoutId);
    signal.removeEventListener('abort', abortRequest);
  }
}

export function createChatApi(client, photoFiles) {
  async function createForm({ question, previousMessages, scanResult, profile }) {
    const form = new FormData();
    form.append('text', question.text);
    form.append('previousMessages', JSON.stringify(previousMessages));
    form.append('profile', createProfileField(profile));
    if (scanResult !== null) {
      form.append('scan', JSON.stringify(scanResult));
    }
    if (question.imageFileName !== null) {
      const photoUri = photoFiles.getPhotoUri(question.imageFileName);
      form.append('image', await photoFiles.createUploadPart(photoUri));
    }
    return form;
  }

  return {
    /**
     * Resolves to the reply's text. `onText` receives the text so far, which starts again from
     * empty when invalid output is requested once more.
     */
    async streamReply({ signal, onText, ...fields }) {
      const form = await createForm(fields);
      return retryInvalidOutput(async () => {
        if (signal.aborted) throw new ApiError('cancelled');
        onText('');
        return requestReply(client, { form, signal, onText });
      });
    },
  };
}
