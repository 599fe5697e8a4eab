import { useTranslation } from 'react-i18next';

import { useStores } from '../../../stores/AppContext';

export function useOverlays() {
  const { t } = useTranslation();
  const { showToast, showDialog, openPaywall } = useStores().overlays.getState();

  /** Resolves to whether the user confirmed. `variant` is that of the confirming button. */
  async function confirmAction({ title, message, confirmLabel, variant = 'danger' }) {
    const actions = [{ id: 'confirm', label: confirmLabel, variant }];
    return (await showDialog({ title, message, actions })) === 'confirm';
  }

  const confirmDiscard = () =>
    confirmAction({ title: t('common.discardChangesTitle'), confirmLabel: t('common.discard') });

  return { showToast, showDialog, confirmAction, confirmDiscard, openPaywall };
}
