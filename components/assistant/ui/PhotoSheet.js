import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { SPACING } from '../../../styles/tokens';
import { PhotoSourceButtons } from '../../shared/ui/PhotoSourceButtons';
import { Sheet, Text } from '../../ui';

export function PhotoSheet({ onPicked, onClose }) {
  const { t } = useTranslation();

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  async function handlePicked(photo) {
    await onPicked(photo);
    onClose();
  }

  return (
    <Sheet title={t('assistant.addPhoto')} onClose={onClose}>
      <Text color="secondaryText" style={{ paddingHorizontal: SPACING.xs }}>
        {t('assistant.photoPrivacy')}
      </Text>
      <PhotoSourceButtons onPicked={handlePicked} />
    </Sheet>
  );
}
