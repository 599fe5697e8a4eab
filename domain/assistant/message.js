import * as z from 'zod';

// The limits of POST /chat, in Unicode code points.
export const MAX_QUESTION_LENGTH = 2000;
const MAX_PREVIOUS_MESSAGE_LENGTH = 4000;
const MAX_PREVIOUS_MESSAGE_COUNT = 12;

export const messageSchema = z.object({
  id: z.string(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  imageFileName: z.string().nullable(),
  // A copy of the scan that a question is about.
  scan: z.object({ type: z.string(), result: z.looseObject({}) }).nullable(),
  isStopped: z.boolean(),
  advisesHerbicide: z.boolean(),
  createdAt: z.string(),
});

export function createMessage({ now, ...fields }) {
  return {
    imageFileName: null,
    scan: null,
    isStopped: false,
    advisesHerbicide: false,
    ...fields,
    createdAt: now.toISOString(),
  };
}

export function isQuestionTooLong(text) {
  return Array.from(text.trim()).length > MAX_QUESTION_LENGTH;
}

/**
 * A reply is stored only once it has ended, so this also holds for a question whose request was
 * interrupted by the app being killed. `nextMessage` is undefined for the newest message.
 */
export function isUnanswered(message, nextMessage) {
  return message.role === 'user' && nextMessage?.role !== 'assistant';
}

/**
 * Returns what accompanies `question`: the last turns, oldest first, and the result of the latest
 * scan among them, so that a follow-up question keeps its subject. `earlierMessages` is newest first.
 */
export function getChatContext(question, earlierMessages) {
  const recentMessages = earlierMessages.slice(0, MAX_PREVIOUS_MESSAGE_COUNT);
  // A photo without a scan starts a new subject.
  const subjectMessage = [question, ...recentMessages].find(
    (message) => message.scan !== null || message.imageFileName !== null,
  );
  const previousMessages = recentMessages
    .filter((message) => message.text !== '')
    .map(({ role, text }) => ({
      role,
      text: Array.from(text).slice(0, MAX_PREVIOUS_MESSAGE_LENGTH).join(''),
    }))
    .reverse();
  return { previousMessages, scanResult: subjectMessage?.scan?.result ?? null };
}
