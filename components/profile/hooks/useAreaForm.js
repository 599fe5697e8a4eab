import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { AREA_RANGES } from '../../../domain/profile';
import { convertAreaToDisplay, convertAreaToMetric } from '../../../domain/units';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { useNumberParser } from '../../shared/hooks/useNumberParser';
import { useOverlays } from '../../shared/hooks/useOverlays';
import { useProfile, useUpdateProfile } from '../../shared/hooks/useProfile';

/** The area field's state. Leaving with unsaved text asks first. */
export function useAreaForm(onSaved) {
  const navigation = useNavigation();
  const { areaValue, unitSystem } = useProfile();
  const updateProfile = useUpdateProfile();
  const { formatInputValue } = useFormatters();
  const parseTypedNumber = useNumberParser();
  const { confirmDiscard } = useOverlays();

  const storedText =
    areaValue > 0 ? formatInputValue(convertAreaToDisplay(areaValue, unitSystem), 1) : '';
  const [draftText, setDraftText] = useState(null);
  const [error, setError] = useState(null);
  const text = draftText ?? storedText;
  // `onSaved` navigates before the next render has lifted the guard.
  const isSavedRef = useRef(false);

  usePreventRemove(text !== storedText, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  function changeText(newText) {
    isSavedRef.current = false;
    setDraftText(newText);
    setError(null);
  }

  function saveArea() {
    // The shown text is rounded, so storing it unchanged would alter the area.
    if (text !== storedText || areaValue === 0) {
      const parsed = parseTypedNumber(text, AREA_RANGES[unitSystem]);
      if (parsed.error) {
        setError(parsed.error);
        return;
      }
      updateProfile({ areaValue: convertAreaToMetric(parsed.value, unitSystem) });
    }
    isSavedRef.current = true;
    setDraftText(null);
    Keyboard.dismiss();
    onSaved();
  }

  return { text, error, changeText, saveArea };
}
