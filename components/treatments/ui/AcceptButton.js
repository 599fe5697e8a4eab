import { useTranslation } from 'react-i18next';

import { Button } from '../../ui';

export function AcceptButton({ tasks, onAccept }) {
  const { t } = useTranslation();

  return (
    <Button
      label={t('treatments.addCount', { count: tasks.length })}
      disabled={tasks.length === 0}
      onPress={() => onAccept(tasks)}
    />
  );
}
