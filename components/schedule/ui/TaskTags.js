import { useTranslation } from 'react-i18next';

import { Row, Tag } from '../../ui';

const SOURCE_TONES = { personalized: 'premium', scan: 'info' };

export function TaskTags({ occurrence: { task, status }, hasConflict, hasHerbicide, style }) {
  const { t } = useTranslation();
  const sourceTone = SOURCE_TONES[task.source];
  const isOverdue = status === 'overdue';

  if (!sourceTone && !isOverdue && !hasConflict && !hasHerbicide) return null;

  return (
    <Row style={style}>
      {isOverdue && <Tag tone="danger" label={t('tasks.overdue')} />}
      {sourceTone && <Tag tone={sourceTone} label={t(`tasks.sources.${task.source}`)} />}
      {hasConflict && <Tag tone="warning" icon="alert" label={t('tasks.conflict')} />}
      {hasHerbicide && <Tag tone="neutral" icon="spray" label={t('tasks.readWarning')} />}
    </Row>
  );
}
