import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PLANS } from '../../../domain/premium/entitlement';
import { RADIUS, SPACING } from '../../../styles/tokens';
import { Banner, Button, Skeleton, Text } from '../../ui';
import { OFFER_HEIGHT, OfferOption } from './OfferOption';

const PROBLEM_TONES = {
  cancelled: 'neutral',
  nothingToRestore: 'info',
  purchaseFailed: 'danger',
  storeUnavailable: 'warning',
};

function OfferSkeletons() {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.group}>
      {PLANS.map((plan) => (
        <Skeleton key={plan} height={OFFER_HEIGHT} style={styles.skeleton} />
      ))}
    </View>
  );
}

/** The plans, with the buttons that buy and restore. Props come from useOffers and usePurchase. */
export function PurchaseForm({
  status,
  offers,
  reloadOffers,
  pendingAction,
  problem,
  purchase,
  restore,
}) {
  const { t } = useTranslation();
  const [chosenPlan, setChosenPlan] = useState(null);
  const sortedOffers = PLANS.flatMap((plan) => offers.filter((offer) => offer.plan === plan));
  const selectedPlan = chosenPlan ?? sortedOffers[0]?.plan;
  const visibleProblem = problem ?? (status === 'unavailable' ? 'storeUnavailable' : null);

  return (
    <>
      {status === 'loading' && <OfferSkeletons />}
      {status === 'loaded' && (
        <View role="radiogroup" style={styles.group}>
          {sortedOffers.map((offer) => (
            <OfferOption
              key={offer.plan}
              offer={offer}
              isSelected={offer.plan === selectedPlan}
              disabled={pendingAction !== null}
              onPress={() => setChosenPlan(offer.plan)}
            />
          ))}
        </View>
      )}
      {visibleProblem && (
        <Banner
          isAnnounced
          tone={PROBLEM_TONES[visibleProblem]}
          message={t(`premium.problems.${visibleProblem}`)}
        />
      )}
      <View style={styles.actions}>
        {status === 'unavailable' ? (
          <Button icon="refresh" label={t('common.retry')} onPress={reloadOffers} />
        ) : (
          <Button
            label={t('common.continue')}
            disabled={status === 'loading' || pendingAction === 'restore'}
            isLoading={pendingAction === 'purchase'}
            onPress={() => purchase(selectedPlan)}
          />
        )}
        <Button
          variant="text"
          label={t('premium.restore')}
          disabled={pendingAction === 'purchase'}
          isLoading={pendingAction === 'restore'}
          onPress={restore}
        />
        {status !== 'unavailable' && (
          <Text variant="caption" color="secondaryText" isCentered>
            {t('premium.terms')}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  skeleton: { borderRadius: RADIUS.card },
  actions: { gap: SPACING.xs },
});
