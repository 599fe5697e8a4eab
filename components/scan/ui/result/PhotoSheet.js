import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useTheme } from '../../../../styles/theme';
import { RADIUS } from '../../../../styles/tokens';
import { StoredPhoto } from '../../../common/ui/StoredPhoto';
import { Sheet } from '../../../ui';

const WINDOW_HEIGHT_RATIO = 0.68;

/** The whole photo, of which the hero shows only a part. */
export function PhotoSheet({ scan, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;

  return (
    <Sheet title={t(`scan.types.${scan.type}`)} onClose={onClose}>
      <StoredPhoto
        fileName={scan.imageFileName}
        contentFit="contain"
        style={{ height, borderRadius: RADIUS.card, backgroundColor: colors.photoBackground }}
      />
    </Sheet>
  );
}
