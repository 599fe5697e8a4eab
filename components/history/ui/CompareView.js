import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, ScreenHeader } from '../../ui';
import { CompareSlider } from './CompareSlider';
import { PhotoStrip } from './PhotoStrip';

const SIDES = ['before', 'after'];

export function CompareView({
  scans,
  isLoading,
  comparedScans,
  onChoose,
  onEndReached,
  onScan,
  onBack,
}) {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader title={t('compare.title')} onBack={onBack} />}>
      {comparedScans && (
        <>
          <CompareSlider {...comparedScans} />
          {SIDES.map((side) => (
            <PhotoStrip
              key={side}
              label={t(`compare.${side}`)}
              scans={scans}
              selectedScan={comparedScans[side]}
              onSelect={(scan) => onChoose(side, scan)}
              onEndReached={onEndReached}
            />
          ))}
        </>
      )}
      {!comparedScans && !isLoading && (
        <EmptyState
          illustration="health"
          title={t('compare.emptyTitle')}
          message={t('compare.emptyMessage')}
        >
          <Button icon="camera" label={t('tabs.scan')} onPress={onScan} />
        </EmptyState>
      )}
    </Screen>
  );
}
