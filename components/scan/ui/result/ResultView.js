import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { isScanUncertain } from '../../../../domain/scan/scan';
import { RADIUS } from '../../../../styles/tokens';
import { Disclaimer } from '../../../common/ui/Disclaimer';
import { HerbicideWarning } from '../../../common/ui/HerbicideWarning';
import { SoilResultSection } from '../../../soil/SoilResultSection';
import { AddToScheduleButton } from '../../../treatments/AddToScheduleButton';
import { Banner, HeroScreen, IconButton } from '../../../ui';
import { ScanPhoto } from '../ScanPhoto';
import { Alternatives } from './Alternatives';
import { GrassSection } from './GrassSection';
import { HealthSection } from './HealthSection';
import { PhotoSheet } from './PhotoSheet';
import { ResultFooter } from './ResultFooter';
import { ResultHeading } from './ResultHeading';
import { WeedSection } from './WeedSection';

// Ratios of the window's height.
const HERO_HEIGHT_RATIO = 0.28;
const SOIL_HERO_HEIGHT_RATIO = 0.2;

export function ResultView({
  scan,
  advice,
  isReadOnly,
  onSave,
  onDelete,
  onScanAgain,
  onAskAssistant,
  onChangeResult,
  onChooseAlternative,
  onBack,
}) {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const [isPhotoOpen, setIsPhotoOpen] = useState(false);
  const { type, imageFileName } = scan;
  const { result } = advice;

  const toolbar = (
    <>
      <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />
      <View style={styles.spacer} />
      {imageFileName !== null && (
        <IconButton
          icon="arrow-expand"
          label={t('result.viewPhoto')}
          onPress={() => setIsPhotoOpen(true)}
        />
      )}
      {isReadOnly && (
        <IconButton icon="trash-can-outline" label={t('common.delete')} onPress={onDelete} />
      )}
    </>
  );

  return (
    <HeroScreen
      isHeroPhoto
      hero={<ScanPhoto scan={scan} illustrationWidth={108} style={styles.hero} />}
      heroHeight={windowHeight * (type === 'soil' ? SOIL_HERO_HEIGHT_RATIO : HERO_HEIGHT_RATIO)}
      toolbar={toolbar}
      footer={
        <ResultFooter
          isReadOnly={isReadOnly}
          isSaved={scan.saved}
          onAskAssistant={onAskAssistant}
          onSave={onSave}
        />
      }
    >
      <ResultHeading scan={scan} hasDate={isReadOnly} />
      {isScanUncertain(scan) && (
        <Banner
          tone="warning"
          icon="help-circle-outline"
          message={t('result.uncertain')}
          actionLabel={isReadOnly ? undefined : t('scan.anotherPhoto')}
          onAction={onScanAgain}
        />
      )}
      {!isReadOnly && <Alternatives scan={scan} onChoose={onChooseAlternative} />}
      {advice.isHerbicideShown && <HerbicideWarning />}
      {advice.isHerbicideHidden && (
        <Banner tone="primary" icon="leaf" message={t('result.noHerbicides')} />
      )}

      {type === 'grass' && <GrassSection result={result} />}
      {type === 'weed' && <WeedSection result={result} />}
      {type === 'health' && <HealthSection issues={result.issues} />}
      {type === 'soil' && (
        <SoilResultSection scan={scan} onChangeResult={isReadOnly ? undefined : onChangeResult} />
      )}
      {type !== 'grass' && <AddToScheduleButton scan={scan} />}
      <Disclaimer />

      {isPhotoOpen && <PhotoSheet scan={scan} onClose={() => setIsPhotoOpen(false)} />}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  hero: { flex: 1, paddingBottom: RADIUS.sheet },
  spacer: { flex: 1, pointerEvents: 'none' },
});
