import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MAX_LOCATION_QUERY_LENGTH } from '../../services/api/locations';
import { QuestionLayout } from '../profile/ui/QuestionLayout';
import { CardList, IconButton, ListRow, TextField, useIsKeyboardVisible } from '../ui';
import { useDevicePosition } from './hooks/useDevicePosition';
import { useLocationEditor } from './hooks/useLocationEditor';
import { useLocationLabel } from './hooks/useLocationLabel';
import { useLocationSearch } from './hooks/useLocationSearch';
import { DevicePositionButton } from './ui/DevicePositionButton';
import { LocationCredit } from './ui/LocationCredit';
import { LocationResults } from './ui/LocationResults';
import { MapIllustration } from './ui/MapIllustration';

/** Choosing a location submits at once, as `onSubmit({ needsClimateCheck })`. */
export function LocationQuestion(layoutProps) {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const locationLabel = useLocationLabel();
  const search = useLocationSearch();
  const { saveLocation, removeLocation } = useLocationEditor(layoutProps.onSubmit);
  const { status, locateDevice, openSettings } = useDevicePosition(selectLocation);

  function selectLocation(location) {
    Keyboard.dismiss();
    search.setText('');
    saveLocation(location);
  }

  const skipProps = { submitLabel: t('location.skip'), submitVariant: 'secondary' };
  // While the user types, only the search is shown, so that its results clear the keyboard.
  const isSearching = search.text !== '' || isKeyboardVisible;

  return (
    <QuestionLayout {...layoutProps} {...(!locationLabel && skipProps)} isCompact={isSearching}>
      {!isSearching && !locationLabel && <MapIllustration />}
      {!isSearching && Boolean(locationLabel) && (
        <CardList>
          <ListRow
            icon="map-marker"
            title={locationLabel}
            trailing={
              <IconButton
                variant="plain"
                icon="trash-can-outline"
                label={t('location.remove')}
                onPress={removeLocation}
              />
            }
          />
        </CardList>
      )}
      {!isSearching && (
        <DevicePositionButton
          status={status}
          onLocate={locateDevice}
          onOpenSettings={openSettings}
        />
      )}
      <TextField
        label={t('location.search')}
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_LOCATION_QUERY_LENGTH}
        value={search.text}
        onChangeText={search.setText}
      />
      <LocationResults
        result={search.result}
        onSelect={selectLocation}
        onRetry={search.retrySearch}
      />
      <LocationCredit />
    </QuestionLayout>
  );
}
