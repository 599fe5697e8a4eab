import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SCANNER_COLORS, SPACING } from '../../../styles/tokens';
import { useNow } from '../../common/hooks/useEnvironment';
import { useFormatters } from '../../common/hooks/useFormatters';
import { useProfile } from '../../common/hooks/useProfile';
import { useSpeciesNames } from '../../common/hooks/useSpeciesNames';
import { Disclaimer } from '../../common/ui/Disclaimer';
import {
  CardList,
  Icon,
  ListRow,
  ScannerIllustration,
  SectionLabel,
  Text,
  useIsTextLarge,
  useScreenContentStyle,
} from '../../ui';
import { useSuggestions } from '../hooks/useSuggestions';

const SUGGESTION_ICONS = {
  barePatches: ['sprout', 'primary'],
  brownPatches: ['magnify', 'warning'],
  dormantCare: ['snowflake', 'info'],
  firstFeed: ['sack', 'premium'],
  heatCare: ['white-balance-sunny', 'warning'],
  identifyGrass: ['grass', 'primary'],
  killWeeds: ['spray', 'warning'],
  leaves: ['leaf-maple', 'warning'],
  manualWeeding: ['hand-back-right-outline', 'warning'],
  moss: ['rake', 'info'],
  mowerCare: ['wrench-outline', 'warning'],
  mowHeight: ['mower', 'primary'],
  prepareSpring: ['flower-tulip-outline', 'primary'],
  prepareWinter: ['snowflake', 'info'],
  preventWeeds: ['shield-outline', 'warning'],
  seedPatches: ['seed-outline', 'primary'],
  soilTest: ['test-tube', 'premium'],
  watering: ['water', 'info'],
};

function Suggestions({ isOnline, onAsk }) {
  const { formatMonth } = useFormatters();
  const { getGrassName } = useSpeciesNames();
  const { grassType } = useProfile();
  const month = formatMonth(useNow().getMonth() + 1);
  const suggestions = useSuggestions();

  return (
    <>
      <SectionLabel label={grassType ? `${getGrassName(grassType)} · ${month}` : month} />
      <CardList>
        {suggestions.map(({ id, text }) => {
          const [icon, tone] = SUGGESTION_ICONS[id];
          return (
            <ListRow
              key={id}
              aria-label={text}
              icon={icon}
              tone={tone}
              title={text}
              trailing={<Icon name="arrow-up" size={20} color="secondaryText" />}
              disabled={!isOnline}
              onPress={() => onAsk(text)}
            />
          );
        })}
      </CardList>
    </>
  );
}

/** The empty thread. */
export function Welcome({ hasSuggestions, isOnline, onAsk }) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const contentStyle = useScreenContentStyle({ hasFooter: true });

  return (
    <ScrollView contentContainerStyle={contentStyle} keyboardShouldPersistTaps="handled">
      <View style={styles.card}>
        <View style={styles.text}>
          <Text role="heading" variant="section" color="onDark">
            {t('assistant.welcomeTitle')}
          </Text>
          <Text color="onDarkSecondary">{t('assistant.welcomeMessage')}</Text>
        </View>
        {!isTextLarge && <ScannerIllustration type="grass" width={84} />}
      </View>
      {hasSuggestions && <Suggestions isOnline={isOnline} onAsk={onAsk} />}
      <Disclaimer />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.lg,
    borderRadius: RADIUS.tile,
    backgroundColor: SCANNER_COLORS.grass,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  text: { flex: 1, gap: SPACING.xs },
});
