import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SCAN_TYPES } from '../../../domain/scan/scan';
import { SPACING } from '../../../styles/tokens';
import { Banner, Button, Chip, Row, Screen, ScreenHeader } from '../../ui';
import { CaptureActions, CaptureProgress } from './CaptureFooter';
import { CropStage } from './CropStage';
import { ScanTipSheet } from './ScanTipSheet';

// A photo that is recovered after a restart was taken for a scanner or for the assistant.
function PurposeChoice({ selectedType, disabled, onSelect, onAskAssistant }) {
  const { t } = useTranslation();

  return (
    <>
      <Banner icon="camera-outline" message={t('scan.chooseScanner')} />
      <Row role="radiogroup">
        {SCAN_TYPES.map((type) => (
          <Chip
            key={type}
            label={t(`history.filters.${type}`)}
            isSelected={type === selectedType}
            disabled={disabled}
            onPress={() => onSelect(type)}
          />
        ))}
      </Row>
      <Button
        variant="text"
        icon="chat-outline"
        label={t('result.askAssistant')}
        disabled={disabled}
        onPress={onAskAssistant}
      />
    </>
  );
}

function CropTools({ cropState, disabled }) {
  const { t } = useTranslation();

  return (
    <Row style={styles.tools}>
      <Button
        variant="text"
        icon="crop-rotate"
        label={t('crop.rotate')}
        disabled={disabled}
        onPress={cropState.rotatePhoto}
      />
      <Button
        variant="text"
        label={t('crop.reset')}
        disabled={disabled || !cropState.isEdited}
        onPress={cropState.resetEdits}
      />
    </Row>
  );
}

export function CaptureView({
  type,
  needsTypeChoice,
  photo,
  cropState,
  isOnline,
  isPending,
  errorCode,
  onSelectType,
  onAnalyse,
  onAskAssistant,
  onCancel,
  onReplacePhoto,
  onBack,
}) {
  const { t } = useTranslation();
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);

  const title = type ? t(`scan.types.${type}`) : t('tabs.scan');

  return (
    <Screen
      alwaysBounceVertical={false}
      header={<ScreenHeader title={title} onBack={onBack} />}
      footer={
        isPending ? (
          <CaptureProgress onCancel={onCancel} />
        ) : (
          <CaptureActions
            type={type}
            isOnline={isOnline}
            isCropTooSmall={cropState.isTooSmall}
            errorCode={errorCode}
            onAnalyse={onAnalyse}
            onChooseAnotherPhoto={() => setIsSourceSheetOpen(true)}
          />
        )
      }
    >
      {needsTypeChoice && (
        <PurposeChoice
          onAskAssistant={onAskAssistant}
          selectedType={type}
          disabled={isPending}
          onSelect={onSelectType}
        />
      )}
      <CropStage
        photo={photo}
        {...cropState.edits}
        cropPixels={cropState.cropPixels}
        isAnalysing={isPending}
        onChangeCrop={cropState.setCrop}
      />
      <CropTools cropState={cropState} disabled={isPending} />
      {isSourceSheetOpen && (
        <ScanTipSheet
          type={type}
          onPicked={onReplacePhoto}
          onClose={() => setIsSourceSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { marginTop: -SPACING.sm, marginBottom: -SPACING.lg, justifyContent: 'space-between' },
});
