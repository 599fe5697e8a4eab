import { suggestClimateZone } from '../../../domain/climate/climateZone';
import { getLocationFields } from '../../../domain/profile';
import { useServices } from '../../../stores/AppContext';
import { useProfile, useUpdateProfile } from '../../common/hooks/useProfile';

/** Stores the lawn's location, then calls `onSaved({ needsClimateCheck })`. */
export function useLocationEditor(onSaved) {
  const { device } = useServices();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const isOnboarded = profile.disclaimerAccepted;

  // A device position comes without a name or a country.
  const deviceDefaults = { label: null, countryCode: device.getLocale().regionCode };

  function saveLocation(location) {
    const fields = getLocationFields({ ...deviceDefaults, ...location });
    // Onboarding asks for the climate next, and must not show the answer for an earlier location.
    updateProfile(isOnboarded ? fields : { ...fields, climateZone: null });
    onSaved({ needsClimateCheck: suggestClimateZone(fields) !== profile.climateZone });
  }

  function removeLocation() {
    if (isOnboarded) {
      // The lawn has not moved, so it keeps its country and seasons.
      updateProfile({ lat: null, lon: null, placeLabel: null });
    } else {
      const fields = getLocationFields({ ...deviceDefaults, lat: null, lon: null });
      updateProfile({ ...fields, climateZone: null });
    }
  }

  return { saveLocation, removeLocation };
}
