import { useState } from 'react';

import { useSettings } from '../../components/settings/hooks/useSettings';
import { SettingsView } from '../../components/settings/ui/SettingsView';
import { TargetSheet } from '../../components/watering/TargetSheet';

export function SettingsScreen({ navigation }) {
  const settings = useSettings();
  const [isEditingWaterTarget, setIsEditingWaterTarget] = useState(false);

  return (
    <>
      <SettingsView
        {...settings}
        onBack={navigation.goBack}
        onEditField={(field) => navigation.navigate('ProfileField', { field })}
        onEditWaterTarget={() => setIsEditingWaterTarget(true)}
        onOpenAbout={() => navigation.navigate('About')}
      />
      {isEditingWaterTarget && <TargetSheet onClose={() => setIsEditingWaterTarget(false)} />}
    </>
  );
}
