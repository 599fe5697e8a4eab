import { useTranslation } from 'react-i18next';

import { Banner, Button, CardList, ListRow, TextField } from '../../ui';
import { PersonalizeFrame } from './PersonalizeFrame';
import { PlanPhotos } from './PlanPhotos';

export function PlanForm({ fields, errorMessage, isOnline, onSubmit, onBack }) {
  const { t } = useTranslation();
  const { notes, notesError, scanCount, onChangeNotes, ...photoProps } = fields;

  const footer = (
    <>
      {!isOnline && <Banner tone="warning" icon="wifi-off" message={t('personalize.offline')} />}
      {isOnline && errorMessage && (
        <Banner isAnnounced tone="danger" icon="alert" message={errorMessage} />
      )}
      <Button
        icon={errorMessage ? 'refresh' : 'creation'}
        label={t(errorMessage ? 'common.retry' : 'personalize.submit')}
        disabled={!isOnline}
        onPress={onSubmit}
      />
    </>
  );

  return (
    <PersonalizeFrame footer={footer} keyboardDismissMode="on-drag" onBack={onBack}>
      <Banner
        tone="premium"
        icon="creation"
        message={t('personalize.heading')}
        detail={t('personalize.intro')}
      />
      <TextField
        label={t('personalize.notes')}
        placeholder={t('personalize.notesPlaceholder')}
        error={notesError}
        multiline
        value={notes}
        onChangeText={onChangeNotes}
      />
      <PlanPhotos {...photoProps} />
      <CardList>
        <ListRow
          icon="history"
          title={
            scanCount > 0 ? t('personalize.scans', { count: scanCount }) : t('personalize.noScans')
          }
          subtitle={t('personalize.privacy')}
        />
      </CardList>
    </PersonalizeFrame>
  );
}
