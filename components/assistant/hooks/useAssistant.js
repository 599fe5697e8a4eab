import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore, useServices } from '../../../stores/AppContext';
import { useIsOnline } from '../../common/hooks/useEnvironment';
import { useOverlays } from '../../common/hooks/useOverlays';
import { useQuota } from '../../common/hooks/useQuota';
import { useDraft } from './useDraft';
import { useReply } from './useReply';

export function useAssistant(attachment) {
  const { t } = useTranslation();
  const { photoFiles } = useServices();
  const { confirmAction, openPaywall, showToast } = useOverlays();
  const { isPremium, remainingMessages, canSendMessage } = useQuota();
  const thread = useAppStore('messages');
  const isOnline = useIsOnline();
  const draft = useDraft(attachment);
  const reply = useReply();
  const isSavingPhotoRef = useRef(false);

  /** At the cap, `sendQuestion` waits for a purchase, and the draft stays as it is. */
  function sendWithinQuota(sendQuestion) {
    if (isSavingPhotoRef.current || reply.isRequestActive()) {
      return;
    }
    if (canSendMessage) {
      sendQuestion();
    } else {
      openPaywall({ reason: 'messages', onUnlocked: sendQuestion });
    }
  }

  function askQuestion(fields) {
    thread.addMessage({ role: 'user', ...fields });
    reply.requestReply();
  }

  async function sendDraft() {
    let imageFileName = null;
    if (draft.photoUri !== null) {
      isSavingPhotoRef.current = true;
      imageFileName = await photoFiles.savePhoto(draft.photoUri).catch(() => null);
      isSavingPhotoRef.current = false;
      if (imageFileName === null) {
        showToast({ tone: 'danger', message: t('photos.saveFailed') });
        return;
      }
    }
    draft.clearDraft();
    askQuestion({ text: draft.text.trim(), imageFileName, scan: draft.scan });
  }

  function resendQuestion(question) {
    thread.moveMessageToEnd(question);
    reply.requestReply();
  }

  async function confirmClearThread() {
    const isConfirmed = await confirmAction({
      title: t('assistant.clearTitle'),
      message: t('assistant.clearMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      reply.cancelReply();
      await thread.clearThread();
    }
  }

  return {
    messages: thread.records,
    pendingReply: reply.pendingReply,
    failure: reply.failure,
    draft,
    isOnline,
    isPremium,
    remainingMessages,
    onSend: () => sendWithinQuota(sendDraft),
    onAskSuggestion: (text) => sendWithinQuota(() => askQuestion({ text })),
    onRetry: (question) => sendWithinQuota(() => resendQuestion(question)),
    onStop: reply.stopReply,
    onLoadOlder: thread.loadOlderRecords,
    onClear: confirmClearThread,
  };
}
