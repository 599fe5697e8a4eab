import { buildExchange, buildMessage } from '../../test/buildMessage';
import { getChatContext, isQuestionTooLong } from './message';

const SCAN = { type: 'weed', result: { name: 'Dandelion' } };

describe('getChatContext', () => {
  it('gives the last 12 messages, oldest first', () => {
    const messages = Array.from({ length: 20 }, (_, age) => buildMessage({ text: `Age ${age}` }));

    const { previousMessages } = getChatContext(buildMessage(), messages);

    expect(previousMessages).toHaveLength(12);
    expect(previousMessages[0]).toEqual({ role: 'user', text: 'Age 11' });
  });

  it('shortens a message to 4,000 characters without splitting one', () => {
    const messages = [buildMessage({ text: `a${'🌱'.repeat(4000)}` })];

    const { previousMessages } = getChatContext(buildMessage(), messages);

    expect(previousMessages[0].text).toBe(`a${'🌱'.repeat(3999)}`);
  });

  it('omits a message that is only a photo', () => {
    const messages = [buildMessage({ text: '', imageFileName: 'patch.jpg' })];

    expect(getChatContext(buildMessage(), messages).previousMessages).toEqual([]);
  });

  it('keeps the scan for a follow-up question', () => {
    const messages = buildExchange({ question: { scan: SCAN } });

    expect(getChatContext(buildMessage(), messages).scanResult).toEqual(SCAN.result);
  });

  it('drops the scan for a question with a new photo', () => {
    const messages = buildExchange({ question: { scan: SCAN } });
    const question = buildMessage({ imageFileName: 'patch.jpg' });

    expect(getChatContext(question, messages).scanResult).toBeNull();
  });
});

describe('isQuestionTooLong', () => {
  it.each([
    [2000, false],
    [2001, true],
  ])('for %i emoji is %s', (length, expected) => {
    expect(isQuestionTooLong('🌱'.repeat(length))).toBe(expected);
  });
});
