import { useTranslation } from 'react-i18next';

import {
  calculateSprinklerRateMmPerHour,
  CONTAINER_DEPTH_RANGES,
  convertDepthToMm,
} from '../../domain/watering/sprinkler';
import { useProfile, useUpdateProfile } from '../common/hooks/useProfile';
import { CardList, ListRow } from '../ui';
import { DepthSheet } from './ui/DepthSheet';

const STEP_ICONS = { setOut: 'cup-outline', run: 'sprinkler-variant', measure: 'ruler' };

export function SprinklerSheet({ onClose }) {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  const updateProfile = useUpdateProfile();

  function saveRate(depth) {
    const depthMm = convertDepthToMm(depth, unitSystem);
    updateProfile({ sprinklerRateMmPerHour: calculateSprinklerRateMmPerHour(depthMm) });
  }

  return (
    <DepthSheet
      title={t('watering.sprinkler.title')}
      label={t('watering.sprinkler.label')}
      ranges={CONTAINER_DEPTH_RANGES}
      onSave={saveRate}
      onClose={onClose}
    >
      <CardList>
        {Object.entries(STEP_ICONS).map(([step, icon]) => (
          <ListRow
            key={step}
            icon={icon}
            tone="info"
            title={t(`watering.sprinkler.steps.${step}`)}
          />
        ))}
      </CardList>
    </DepthSheet>
  );
}
