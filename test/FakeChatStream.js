/** Answers a FakeServer's `/chat` with server-sent events, as the test sends them. */
export class FakeChatStream {
  #responseText;
  #config;
  #resolve;

  constructor(server) {
    server.handle('/chat', (config) => {
      this.#responseText = '';
      this.#config = config;
      return new Promise((resolve) => {
        this.#resolve = resolve;
      });
    });
  }

  sendRawText(text) {
    this.#responseText += text;
    this.#config.onDownloadProgress({ event: { target: { responseText: this.#responseText } } });
  }

  sendDelta(text) {
    this.sendRawText(formatEvent('delta', { text }));
  }

  finishReply() {
    this.closeConnection(formatEvent('done', {}));
  }

  failReply(code) {
    this.closeConnection(formatEvent('error', { code, message: code }));
  }

  closeConnection(lastText = '') {
    this.#resolve({ data: this.#responseText + lastText });
  }
}

function formatEvent(name, data) {
  return `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;
}

/** The body of a whole streamed reply. */
export function buildChatStream(text) {
  return formatEvent('delta', { text }) + formatEvent('done', {});
}
