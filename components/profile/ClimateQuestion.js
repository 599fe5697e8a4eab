import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { suggestClimateZone } from '../../domain/climate/climateZone';
import { CLIMATE_ZONES } from '../../domain/profile';
import { SPACING } from '../../styles/tokens';
import { useProfile, useUpdateProfile } from '../common/hooks/useProfile';
import { Row, SectionLabel, Tag } from '../ui';
import { HemisphereOptions } from './HemisphereQuestion';
import { OptionList } from './ui/OptionList';
import { QuestionLayout } from './ui/QuestionLayout';

const BADGES = {
  cold: { icon: 'snowflake', tone: 'info' },
  maritime: { icon: 'weather-partly-rainy', tone: 'info' },
  transition: { icon: 'sun-snowflake-variant', tone: 'premium' },
  mediterranean: { icon: 'white-balance-sunny', tone: 'warning' },
  subtropical: { icon: 'sun-thermometer-outline', tone: 'danger' },
  tropical: { icon: 'palm-tree', tone: 'primary' },
};

/** A suggestion is stored only once the user confirms it. `hasMoved` preselects it. */
export function ClimateQuestion({ hasMoved = false, onSubmit, ...layoutProps }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const suggestedZone = suggestClimateZone(profile);
  const [selectedZone, setSelectedZone] = useState(
    hasMoved ? suggestedZone : (profile.climateZone ?? suggestedZone),
  );

  function selectZone(climateZone) {
    setSelectedZone(climateZone);
    updateProfile({ climateZone });
  }

  function confirmZone() {
    updateProfile({ climateZone: selectedZone });
    onSubmit();
  }

  const zones = [suggestedZone, ...CLIMATE_ZONES.filter((zone) => zone !== suggestedZone)];
  const options = zones.filter(Boolean).map((zone) => ({
    ...BADGES[zone],
    value: zone,
    title: t(`profile.climateZones.${zone}.name`),
    subtitle: t(`profile.climateZones.${zone}.detail`),
    children: zone === suggestedZone && (
      <Row style={{ marginTop: SPACING.xs }}>
        <Tag icon="map-marker" label={t('profile.suggested')} />
      </Row>
    ),
  }));

  return (
    <QuestionLayout {...layoutProps} canSubmit={selectedZone !== null} onSubmit={confirmZone}>
      <OptionList options={options} selectedValue={selectedZone} onSelect={selectZone} />
      {profile.lat === null && (
        <>
          <SectionLabel label={t('profile.fields.hemisphere')} />
          <HemisphereOptions />
        </>
      )}
    </QuestionLayout>
  );
}
