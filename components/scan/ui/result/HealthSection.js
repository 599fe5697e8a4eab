import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sortIssuesBySeverity } from '../../../../domain/scan/scan';
import { SPACING } from '../../../../styles/tokens';
import { Card, CardList, Divider, IconBadge, ListRow, Row, Tag, Text } from '../../../ui';
import { AdviceList } from './AdviceList';

const ISSUE_ICONS = {
  disease: 'virus-outline',
  pest: 'bug-outline',
  nutrient: 'flask-outline',
  drought: 'water-off-outline',
  compaction: 'arrow-collapse-vertical',
  thatch: 'layers-outline',
  moss: 'blur',
  other: 'magnify',
};
const SEVERITY_TONES = { low: 'info', moderate: 'warning', high: 'danger' };

function AdviceBlock({ title, texts, icon, tone }) {
  if (texts.length === 0) {
    return null;
  }
  return (
    <View style={styles.block}>
      <Text variant="bodyStrong" color={tone}>
        {title}
      </Text>
      <AdviceList texts={texts} icon={icon} tone={tone} />
    </View>
  );
}

function IssueCard({ kind, label, severity, treatment, urgent, prevention }) {
  const { t } = useTranslation();
  const tone = SEVERITY_TONES[severity];

  return (
    <Card>
      <View style={styles.header}>
        <IconBadge icon={ISSUE_ICONS[kind]} tone={tone} />
        <Row style={styles.title}>
          <Text role="heading" variant="row" style={styles.label}>
            {label}
          </Text>
          <Tag tone={tone} label={t(`result.severities.${severity}`)} />
        </Row>
      </View>
      <Divider />
      <AdviceBlock
        title={t('result.health.urgent')}
        texts={urgent}
        icon="alert-circle-outline"
        tone="danger"
      />
      <AdviceBlock title={t('result.health.treatment')} texts={[treatment]} tone="primary" />
      <AdviceBlock
        title={t('result.health.prevention')}
        texts={prevention}
        icon="shield-outline"
        tone="info"
      />
    </Card>
  );
}

export function HealthSection({ issues }) {
  const { t } = useTranslation();

  if (issues.length === 0) {
    return (
      <CardList>
        <ListRow
          isTopAligned
          icon="check-decagram"
          title={t('result.health.noIssues')}
          subtitle={t('result.health.noIssuesMessage')}
        />
      </CardList>
    );
  }
  return sortIssuesBySeverity(issues).map((issue, index) => <IssueCard key={index} {...issue} />);
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1, justifyContent: 'space-between', rowGap: SPACING.xs },
  label: { flexShrink: 1 },
  block: { gap: SPACING.xs },
});
