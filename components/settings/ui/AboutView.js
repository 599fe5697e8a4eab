import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../../styles/tokens';
import { Disclaimer } from '../../common/ui/Disclaimer';
import { CardList, ListRow, Screen, ScreenHeader, SectionLabel, Text } from '../../ui';
import { CREDITS } from '../credits';
import { CreditRow } from './CreditRow';

const APP_ICON = require('../../../assets/icon.png');

const PRIVACY_STATEMENTS = [
  { id: 'storage', icon: 'cellphone-lock', tone: 'primary' },
  { id: 'analysis', icon: 'cloud-upload-outline', tone: 'info' },
  { id: 'location', icon: 'map-marker-radius-outline', tone: 'warning' },
];

export function AboutView({ version, onBack, onOpenLink }) {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader title={t('about.title')} onBack={onBack} />}>
      <View style={styles.identity}>
        <Image source={APP_ICON} style={styles.icon} />
        <Text variant="section">{t('common.appName')}</Text>
        <Text color="secondaryText">{t('about.version', { version })}</Text>
      </View>

      <SectionLabel label={t('about.privacy')} />
      <CardList>
        {PRIVACY_STATEMENTS.map(({ id, icon, tone }) => (
          <ListRow
            key={id}
            isTopAligned
            icon={icon}
            tone={tone}
            title={t(`about.statements.${id}.title`)}
            subtitle={t(`about.statements.${id}.detail`)}
          />
        ))}
      </CardList>

      <SectionLabel label={t('about.credits')} />
      <CardList>
        {Object.keys(CREDITS).map((id) => (
          <CreditRow key={id} creditId={id} onOpenLink={onOpenLink} />
        ))}
      </CardList>
      <Text variant="caption" color="secondaryText" style={styles.note}>
        {t('about.translations')}
      </Text>
      <Disclaimer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  icon: { width: 84, height: 84, marginBottom: SPACING.sm, borderRadius: RADIUS.card },
  note: { paddingHorizontal: SPACING.xs },
});
