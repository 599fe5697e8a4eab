import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SPACING } from '../../../styles/tokens';
import { PhotoSourceSheet } from '../../common/ui/PhotoSourceSheet';
import { QuotaTag } from '../../common/ui/QuotaTag';
import { Banner, IconButton, Screen, ScreenHeader, Text } from '../../ui';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { Welcome } from './Welcome';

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
      badge={
        <QuotaTag
          isPremium={isPremium}
          remainingCount={remainingMessages}
          remainingLabel={t('assistant.messagesLeft', { count: remainingMessages })}
          unlimitedLabel={t('assistant.unlimited')}
        />
      }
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
        <PhotoSourceSheet
          title={t('assistant.addPhoto')}
          onPicked={draft.attachPhoto}
          onClose={() => setIsPhotoSheetOpen(false)}
        >
          <Text color="secondaryText" style={{ paddingHorizontal: SPACING.xs }}>
            {t('assistant.photoPrivacy')}
          </Text>
        </PhotoSourceSheet>
      )}
    </>
  );
}
