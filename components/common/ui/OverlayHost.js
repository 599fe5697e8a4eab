import { useEffect } from 'react';

import { useAppStore } from '../../../stores/AppContext';
import { Dialog } from '../../ui/Dialog';
import { Toast } from '../../ui/Toast';

const TOAST_DURATION_MS = 3000;
const LONG_TOAST_DURATION_MS = 6000;

/** Renders the toast and the dialog of the overlays store. */
export function OverlayHost() {
  const { toast, dialog, hideToast, closeDialog } = useAppStore('overlays');

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const isLong = toast.onAction || toast.tone === 'danger';
    const timeoutId = setTimeout(hideToast, isLong ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, hideToast]);

  function handleToastAction() {
    hideToast();
    toast.onAction();
  }

  return (
    <>
      {toast && <Toast {...toast} onAction={handleToastAction} />}
      {dialog && <Dialog {...dialog} onClose={closeDialog} />}
    </>
  );
}
