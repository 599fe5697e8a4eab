import { useTranslation } from 'react-i18next';

import { SPACING } from '../../../styles/tokens';
import { PlanSection } from '../../premium/PlanSection';
import { RegenerateOffer } from '../../schedule/RegenerateOffer';
import {
  Button,
  CardList,
  ListRow,
  PinnedNotice,
  Screen,
  ScreenHeader,
  SectionLabel,
  SwitchRow,
} from '../../ui';
import { ThemePicker } from './ThemePicker';

const LAWN_ROWS = [
  { field: 'grassType', icon: 'grass', tone: 'primary' },
  { field: 'area', icon: 'ruler-square', tone: 'primary' },
  { field: 'soilType', icon: 'shovel', tone: 'warning' },
  { field: 'location', icon: 'map-marker-outline', tone: 'danger' },
  { field: 'climateZone', icon: 'weather-partly-cloudy', tone: 'warning' },
  { field: 'hemisphere', icon: 'earth', tone: 'info' },
];
const APP_ROWS = [
  { field: 'language', icon: 'translate', tone: 'info' },
  { field: 'unitSystem', icon: 'ruler', tone: 'premium' },
];

export function SettingsView({
  summary,
  isPlanOutdated,
  avoidHerbicides,
  areRemindersEnabled,
  themePreference,
  isDeleting,
  onBack,
  onEditField,
  onEditWaterTarget,
  onOpenAbout,
  onChangeAvoidHerbicides,
  onChangeRemindersEnabled,
  onChangeTheme,
  onDeleteAllData,
}) {
  const { t } = useTranslation();

  const renderFieldRow = ({ field, icon, tone }) => (
    <ListRow
      key={field}
      icon={icon}
      tone={tone}
      title={t(`profile.fields.${field}`)}
      subtitle={summary[field]}
      onPress={() => onEditField(field)}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('settings.title')} onBack={onBack} />}
      footer={
        isPlanOutdated && (
          <PinnedNotice>
            <RegenerateOffer />
          </PinnedNotice>
        )
      }
    >
      <PlanSection />

      <SectionLabel label={t('settings.lawn')} />
      <CardList>
        {LAWN_ROWS.map(renderFieldRow)}
        <ListRow
          icon="water-outline"
          tone="info"
          title={t('settings.waterTarget')}
          subtitle={summary.waterTarget}
          onPress={onEditWaterTarget}
        />
        <SwitchRow
          icon="paw"
          title={t('settings.noHerbicides')}
          subtitle={t('settings.noHerbicidesDetail')}
          value={avoidHerbicides}
          onValueChange={onChangeAvoidHerbicides}
        />
      </CardList>

      <SectionLabel label={t('settings.app')} />
      <CardList>
        {APP_ROWS.map(renderFieldRow)}
        <SwitchRow
          icon="bell-outline"
          tone="warning"
          title={t('schedule.reminders.name')}
          value={areRemindersEnabled}
          onValueChange={onChangeRemindersEnabled}
        />
        <ListRow
          icon="information-outline"
          tone="neutral"
          title={t('about.title')}
          onPress={onOpenAbout}
        />
      </CardList>

      <SectionLabel label={t('settings.theme')} />
      <ThemePicker value={themePreference} onChange={onChangeTheme} />

      <Button
        variant="danger"
        icon="trash-can-outline"
        label={t('settings.deleteAll.action')}
        isLoading={isDeleting}
        style={{ marginTop: SPACING.md }}
        onPress={onDeleteAllData}
      />
    </Screen>
  );
}
