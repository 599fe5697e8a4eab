import { useTranslation } from 'react-i18next';

import { useAppStore, useServices, useStores } from '../../stores/AppContext';
import { useIsPremium } from '../common/hooks/useQuota';
import { Button, Sheet } from '../ui';
import { useOffers } from './hooks/useOffers';
import { usePurchase } from './hooks/usePurchase';
import { BenefitList } from './ui/BenefitList';
import { PaywallReason } from './ui/PaywallReason';
import { PurchaseForm } from './ui/PurchaseForm';

function PaywallSheet({ paywall }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { overlays } = useStores();
  const { closePaywall, showToast } = overlays.getState();
  const isPremium = useIsPremium();
  const offersState = useOffers();
  const purchaseState = usePurchase(handleActivated);
  const isRequestLimit = paywall.reason === 'dailyLimit';

  function handleActivated() {
    haptics.playSuccess();
    showToast({ message: t('premium.activated') });
    // If the sheet was closed while the store was working, the user has moved on.
    if (overlays.getState().paywall === paywall) {
      closePaywall();
      paywall.onUnlocked?.();
    }
  }

  if (isRequestLimit && isPremium) {
    return (
      <Sheet title={t('premium.requestLimitTitle')} onClose={closePaywall}>
        <PaywallReason reason={paywall.reason} />
        <Button label={t('common.done')} onPress={closePaywall} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('premium.title')} onClose={closePaywall}>
      <PaywallReason reason={paywall.reason} />
      <BenefitList />
      <PurchaseForm {...offersState} {...purchaseState} />
    </Sheet>
  );
}

/** Shows the paywall that `openPaywall` asked for. */
export function PaywallHost() {
  const paywall = useAppStore('overlays', (state) => state.paywall);
  return paywall && <PaywallSheet paywall={paywall} />;
}
