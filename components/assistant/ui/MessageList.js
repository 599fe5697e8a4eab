import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { isUnanswered } from '../../../domain/assistant/message';
import { toDayKey } from '../../../domain/dates';
import { SCREEN_MARGIN, SPACING } from '../../../styles/tokens';
import { useTodayKey } from '../../common/hooks/useEnvironment';
import { useFormatters } from '../../common/hooks/useFormatters';
import { Disclaimer } from '../../common/ui/Disclaimer';
import { Text } from '../../ui';
import { QuestionBubble } from './QuestionBubble';
import { ReplyBubble } from './ReplyBubble';
import { RetryNotice } from './RetryNotice';

const getDayKey = (message) => toDayKey(new Date(message.createdAt));

/** Names the day above its first message. A thread that began today needs no label. */
function DayLabel({ message, previousMessage }) {
  const { formatRelativeDay } = useFormatters();
  const todayKey = useTodayKey();
  const dayKey = getDayKey(message);

  return (
    dayKey !== (previousMessage ? getDayKey(previousMessage) : todayKey) && (
      <Text variant="captionStrong" color="secondaryText" isCentered>
        {formatRelativeDay(dayKey, todayKey)}
      </Text>
    )
  );
}

/** `messages` is newest first. */
export function MessageList({ messages, pendingReply, failure, canRetry, onRetry, onLoadOlder }) {
  const listRef = useRef(null);
  const isReplying = pendingReply !== null;

  useEffect(() => {
    if (isReplying) {
      listRef.current.scrollToOffset({ offset: 0 });
    }
  }, [isReplying]);

  function renderMessage({ item: message, index }) {
    const isAwaitingReply = index === 0 && isReplying;

    return (
      <View style={styles.row}>
        <DayLabel message={message} previousMessage={messages[index + 1]} />
        {message.role === 'user' ? (
          <QuestionBubble question={message} />
        ) : (
          <ReplyBubble reply={message} />
        )}
        {isAwaitingReply && <ReplyBubble reply={pendingReply} />}
        {!isAwaitingReply && isUnanswered(message, messages[index - 1]) && (
          <RetryNotice
            errorCode={failure?.questionId === message.id ? failure.code : null}
            disabled={!canRetry}
            onRetry={() => onRetry(message)}
          />
        )}
        {index === 0 && message.role === 'assistant' && <Disclaimer />}
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      testID="message-list"
      data={messages}
      renderItem={renderMessage}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Android cannot select the text of a row that it has detached and attached again.
      removeClippedSubviews={false}
      windowSize={7}
      onEndReached={onLoadOlder}
    />
  );
}

const styles = StyleSheet.create({
  // `flex-end` of an inverted list is the top, where a short thread starts.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: SCREEN_MARGIN },
  row: { paddingVertical: SPACING.md / 2, gap: SPACING.md },
});
