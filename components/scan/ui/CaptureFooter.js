import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { createStylesHook, useTheme } from '../../../styles/theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../styles/tokens';
import { useApiErrorMessage } from '../../common/hooks/useApiErrorMessage';
import { Banner, Button, PinnedNotice, Text, useAnnouncement } from '../../ui';
import { OfflineBanner } from './OfflineBanner';

const PHOTO_ERROR_KEYS = { editFailed: 'photos.pickFailed', saveFailed: 'photos.saveFailed' };

// Sending the same photo again is unlikely to help with these.
const UNUSABLE_PHOTO_CODES = [
  'editFailed',
  'imageTooSmall',
  'payloadTooLarge',
  'subjectNotFound',
  'unsupportedImage',
];

export function CaptureProgress({ onCancel }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  useAnnouncement(t('scan.analysing'));

  // The status takes the position of the Analyse button, so that a double tap does not cancel.
  return (
    <>
      <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
      <View accessible role="progressbar" aria-label={t('scan.analysing')} style={styles.progress}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text variant="row" style={styles.progressText}>
          {t('scan.analysing')}
        </Text>
      </View>
    </>
  );
}

function ErrorBanner({ errorCode }) {
  const { t } = useTranslation();
  const getApiErrorMessage = useApiErrorMessage();
  const photoErrorKey = PHOTO_ERROR_KEYS[errorCode];
  const message = photoErrorKey ? t(photoErrorKey) : getApiErrorMessage(errorCode);

  return (
    <Banner
      isAnnounced
      tone="danger"
      icon="alert-circle-outline"
      message={message}
      detail={t('scan.noScanUsed')}
    />
  );
}

function CaptureNotice({ type, isOnline, isCropTooSmall, errorCode }) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (!isOnline) return <OfflineBanner />;
  if (isCropTooSmall)
    return <Banner isAnnounced tone="warning" icon="crop" message={t('crop.tooSmall')} />;
  if (errorCode) return <ErrorBanner errorCode={errorCode} />;
  return (
    <View style={styles.hint}>
      <Text color="secondaryText" isCentered>
        {type === 'soil' ? t('crop.soilHint') : t('crop.hint')}
      </Text>
    </View>
  );
}

export function CaptureActions({ onAnalyse, onChooseAnotherPhoto, ...status }) {
  const { t } = useTranslation();
  const { type, isOnline, isCropTooSmall, errorCode } = status;
  const isPhotoUnusable = UNUSABLE_PHOTO_CODES.includes(errorCode);

  return (
    <>
      <PinnedNotice>
        <CaptureNotice {...status} />
      </PinnedNotice>
      {isPhotoUnusable && (
        <Button icon="camera" label={t('scan.anotherPhoto')} onPress={onChooseAnotherPhoto} />
      )}
      <Button
        variant={isPhotoUnusable ? 'secondary' : 'primary'}
        icon={errorCode ? 'refresh' : 'line-scan'}
        label={errorCode ? t('common.retry') : t('scan.analyse')}
        disabled={!isOnline || isCropTooSmall || type === null}
        onPress={onAnalyse}
      />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // As tall as the controls that replace them, so that the photo does not move.
  hint: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  progress: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  progressText: { flexShrink: 1 },
}));
