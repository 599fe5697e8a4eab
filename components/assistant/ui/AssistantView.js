import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, IconButton, Screen, ScreenHeader, Tag } from '../../ui';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { PhotoSheet } from './PhotoSheet';
import { Welcome } from './Welcome';

function QuotaTag({ isPremium, remainingMessages }) {
  const { t } = useTranslation();

  if (isPremium) {
    return <Tag tone="premium" icon="infinity" label={t('assistant.unlimited')} />;
  }
  return (
    <Tag
      tone={remainingMessages > 0 ? 'primary' : 'warning'}
      label={t('assistant.messagesLeft', { count: remainingMessages })}
    />
  );
}

export function AssistantView({
  messages,
  pendingReply,
  failure,
  draft,
  isOnline,
  isPremium,
  remainingMessages,
  onSend,
  onAskSuggestion,
  onRetry,
  onStop,
  onLoadOlder,
  onClear,
}) {
  const { t } = useTranslation();
  const [isPhotoSheetOpen, setIsPhotoSheetOpen] = useState(false);
  const isEmpty = messages.length === 0;

  const header = (
    <ScreenHeader
      title={t('tabs.assistant')}
      badge={<QuotaTag isPremium={isPremium} remainingMessages={remainingMessages} />}
      actions={
        !isEmpty && (
          <IconButton icon="trash-can-outline" label={t('assistant.clear')} onPress={onClear} />
        )
      }
    />
  );
  const footer = (
    <>
      {!isOnline && <Banner tone="warning" icon="wifi-off" message={t('assistant.offline')} />}
      <Composer
        draft={draft}
        isOnline={isOnline}
        isReplying={pendingReply !== null}
        onAddPhoto={() => setIsPhotoSheetOpen(true)}
        onSend={onSend}
        onStop={onStop}
      />
    </>
  );

  return (
    <>
      <Screen header={header} footer={footer} isScrollable={false}>
        {isEmpty ? (
          <Welcome
            hasSuggestions={!draft.hasAttachment}
            isOnline={isOnline}
            onAsk={onAskSuggestion}
          />
        ) : (
          <MessageList
            messages={messages}
            pendingReply={pendingReply}
            failure={failure}
            canRetry={isOnline && pendingReply === null}
            onRetry={onRetry}
            onLoadOlder={onLoadOlder}
          />
        )}
      </Screen>
      {isPhotoSheetOpen && (
        <PhotoSheet onPicked={draft.attachPhoto} onClose={() => setIsPhotoSheetOpen(false)} />
      )}
    </>
  );
}
