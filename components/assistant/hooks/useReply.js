import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { parseMarkdown } from '../../../domain/assistant/markdown';
import { getChatContext } from '../../../domain/assistant/message';
import { useServices, useStores } from '../../../stores/AppContext';
import { useHerbicideDetector } from '../../common/hooks/useHerbicideDetector';
import { useQuota } from '../../common/hooks/useQuota';

// Stop takes the position of Send, so the second press of a double tap lands on it.
const DOUBLE_TAP_INTERVAL_MS = 400;

function announceReply(text) {
  const lines = parseMarkdown(text).map(({ spans }) => spans.map((span) => span.text).join(''));
  AccessibilityInfo.announceForAccessibility(lines.join('\n'));
}

/**
 * Requests the reply to the newest message, then stores and counts it. `pendingReply` is the reply
 * so far, or null without a request. `failure` is `{ questionId, code }` or null.
 */
export function useReply() {
  const { api } = useServices();
  const stores = useStores();
  const { countMessage } = useQuota();
  const detectHerbicide = useHerbicideDetector();
  const [pendingText, setPendingText] = useState(null);
  const [failure, setFailure] = useState(null);
  const controllerRef = useRef(null);
  const startTimeRef = useRef(0);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const createReply = (text) => ({
    role: 'assistant',
    text: text.trim(),
    advisesHerbicide: detectHerbicide(text),
  });

  function storeReply(text, isStopped) {
    stores.messages.getState().addMessage({ ...createReply(text), isStopped });
    countMessage();
  }

  function cancelReply() {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setPendingText(null);
  }

  async function requestReply() {
    const [question, ...earlierMessages] = stores.messages.getState().records;
    const controller = new AbortController();
    controllerRef.current = controller;
    startTimeRef.current = performance.now();
    setFailure(null);
    setPendingText('');

    const { text, error } = await api
      .streamReply({
        question,
        ...getChatContext(question, earlierMessages),
        profile: stores.profile.getState().profile,
        signal: controller.signal,
        onText: setPendingText,
      })
      .then(
        (replyText) => ({ text: replyText }),
        (requestError) => ({ error: requestError }),
      );
    if (controller.signal.aborted) {
      return;
    }

    controllerRef.current = null;
    setPendingText(null);
    if (error) {
      setFailure({ questionId: question.id, code: error.code });
    } else {
      storeReply(text, false);
      announceReply(text);
    }
    if (error?.code === 'dailyLimitReached') {
      stores.overlays.getState().openPaywall({ reason: 'dailyLimit' });
    }
  }

  const isRequestActive = () => controllerRef.current !== null;

  /** Keeps and counts the text that has shown, if there is any. */
  function stopReply() {
    if (!isRequestActive() || performance.now() - startTimeRef.current < DOUBLE_TAP_INTERVAL_MS) {
      return;
    }
    if (pendingText.trim() !== '') {
      storeReply(pendingText, true);
    }
    cancelReply();
  }

  return {
    pendingReply: pendingText === null ? null : createReply(pendingText),
    failure,
    isRequestActive,
    requestReply,
    stopReply,
    cancelReply,
  };
}
