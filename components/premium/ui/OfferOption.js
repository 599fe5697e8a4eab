import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../../../styles/theme';
import { RADIUS, SPACING } from '../../../styles/tokens';
import { SelectionMark, Text, Touchable } from '../../ui';

export const OFFER_HEIGHT = 68;

export function OfferOption({ offer, isSelected, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t(`premium.plans.${offer.plan}`);
  const renewal = t(`premium.renewals.${offer.plan}`);

  return (
    <Touchable
      role="radio"
      aria-label={[name, offer.price, renewal].join(t('common.listSeparator'))}
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selectedOption]}
      {...props}
    >
      <SelectionMark isSelected={isSelected} />
      <View style={styles.description}>
        <Text variant="row">{name}</Text>
        <Text variant="caption" color="secondaryText">
          {renewal}
        </Text>
      </View>
      <Text variant="section" style={styles.price}>
        {offer.price}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  option: {
    minHeight: OFFER_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  selectedOption: { borderColor: colors.primary },
  description: { flex: 1 },
  price: { maxWidth: '50%' },
}));
