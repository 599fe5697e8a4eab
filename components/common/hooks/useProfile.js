import { useAppStore } from '../../../stores/AppContext';

export function useProfile() {
  return useAppStore('profile', (state) => state.profile);
}

export function useUpdateProfile() {
  return useAppStore('profile', (state) => state.updateProfile);
}
