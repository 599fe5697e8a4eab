import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../../styles/tokens';
import { useFormatters } from '../../../common/hooks/useFormatters';
import { Card, CardList, IconBadge, ListRow, SectionHeader, Text, useFontScale } from '../../../ui';
import { GrassTypeAction } from '../../GrassTypeAction';
import { AdviceList } from './AdviceList';

// Two cards share a row unless the text is enlarged.
const MIN_STAT_WIDTH = 130;

function StatCard({ icon, tone, value, label }) {
  const fontScale = useFontScale();

  return (
    <Card accessible style={[styles.stat, { flexBasis: MIN_STAT_WIDTH * fontScale }]}>
      <IconBadge icon={icon} tone={tone} />
      <View>
        <Text variant="section">{value}</Text>
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
      </View>
    </Card>
  );
}

export function GrassSection({ result }) {
  const { t } = useTranslation();
  const { formatHeightRange, formatPercent } = useFormatters();
  const { mowHeightMinMm, mowHeightMaxMm } = result;

  return (
    <>
      <View style={styles.stats}>
        {mowHeightMinMm !== null && (
          <StatCard
            icon="mower"
            value={formatHeightRange({ min: mowHeightMinMm, max: mowHeightMaxMm })}
            label={t('result.grass.mowHeight')}
          />
        )}
        <StatCard
          icon="grass"
          tone="info"
          value={formatPercent(result.coveragePct / 100)}
          label={t('result.grass.cover')}
        />
      </View>
      <CardList>
        <ListRow
          icon="heart-pulse"
          tone="premium"
          title={result.healthLabel}
          subtitle={t('result.grass.health')}
        />
      </CardList>
      <GrassTypeAction speciesId={result.speciesId} />
      <SectionHeader title={t('result.grass.tips')} />
      <Card>
        <AdviceList texts={result.tips} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  stat: { flexGrow: 1, padding: 14, gap: SPACING.sm },
});
