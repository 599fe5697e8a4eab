import { randomUUID } from 'expo-crypto';

import { createMessage, messageSchema } from '../domain/assistant/message';
import { createPagedStore } from './persistence/pagedStore';

export function createMessagesStore(storage, { photoFiles }) {
  const options = { storage, name: 'messages', recordSchema: messageSchema };

  return createPagedStore(options, (_set, get) => ({
    /** Returns the stored message. */
    addMessage(fields) {
      const message = createMessage({ ...fields, id: randomUUID(), now: new Date() });
      get().addRecord(message);
      return message;
    },

    /** Returns the moved message. Its copy is added first, so that being killed loses nothing. */
    moveMessageToEnd(message) {
      if (get().records[0].id === message.id) {
        return message;
      }
      const movedMessage = get().addMessage(message);
      get().removeRecord(message.id);
      return movedMessage;
    },

    /** Removes every message and its photo file. */
    async clearThread() {
      const fileNames = get()
        .removeAllRecords()
        .flatMap((message) => message.imageFileName ?? []);
      await Promise.all(fileNames.map((fileName) => photoFiles.deletePhoto(fileName)));
    },
  }));
}
