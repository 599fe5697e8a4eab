import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../styles/tokens';
import { Banner, Button, CardList, DoubleTapGuard, Skeleton } from '../../ui';
import { PersonalizeFrame } from './PersonalizeFrame';

const TITLE_WIDTHS = ['70%', '55%', '80%'];

export function PlanLoading({ onEdit, onBack }) {
  const { t } = useTranslation();
  const footer = <Button variant="secondary" label={t('common.cancel')} onPress={onEdit} />;

  return (
    <>
      <PersonalizeFrame footer={footer} onBack={onBack}>
        <Banner isAnnounced tone="premium" icon="creation" message={t('personalize.loading')} />
        <CardList>
          {TITLE_WIDTHS.map((width) => (
            <View key={width} style={styles.row}>
              <Skeleton height={40} style={styles.badge} />
              <View style={styles.lines}>
                <Skeleton height={16} style={{ width }} />
                <Skeleton height={12} />
                <Skeleton height={12} />
              </View>
            </View>
          ))}
        </CardList>
      </PersonalizeFrame>
      <DoubleTapGuard />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.lg, flexDirection: 'row', gap: SPACING.md },
  badge: { width: 40 },
  lines: { flex: 1, gap: SPACING.sm },
});
