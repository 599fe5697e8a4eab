import { createStore } from 'zustand';

/** What is shown above the current screen: a toast, a confirmation dialog, the paywall. */
export function createOverlaysStore() {
  return createStore((set, get) => ({
    toast: null,
    dialog: null,
    paywall: null,

    /** `toast` is `{ message, tone?, actionLabel?, onAction? }`. */
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),

    /**
     * `dialog` is `{ title, message?, actions: [{ id, label, variant? }] }`. Resolves to the chosen
     * action's id, or to null if the user cancels.
     */
    showDialog(dialog) {
      get().closeDialog(null);
      return new Promise((resolve) => set({ dialog: { ...dialog, resolve } }));
    },
    closeDialog(actionId) {
      get().dialog?.resolve(actionId);
      set({ dialog: null });
    },

    /** `paywall` is `{ reason, onUnlocked? }`. `onUnlocked` resumes what the user was doing. */
    openPaywall: (paywall) => set({ paywall }),
    closePaywall: () => set({ paywall: null }),
  }));
}
