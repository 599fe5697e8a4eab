import { useTranslation } from 'react-i18next';

import { Button } from '../../ui';

export function AcceptButton({ tasks, onAccept }) {
  const { t } = useTranslation();
  const isEmpty = tasks.length === 0;

  return (
    <Button
      label={isEmpty ? t('treatments.add') : t('treatments.addCount', { count: tasks.length })}
      disabled={isEmpty}
      onPress={() => onAccept(tasks)}
    />
  );
}
