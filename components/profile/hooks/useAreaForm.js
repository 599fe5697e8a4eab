import { useState } from 'react';
import { Keyboard } from 'react-native';

import { AREA_RANGES } from '../../../domain/profile';
import { convertAreaToDisplay, convertAreaToMetric } from '../../../domain/units';
import { useDiscardGuard } from '../../common/hooks/useDiscardGuard';
import { useFormatters } from '../../common/hooks/useFormatters';
import { useNumberParser } from '../../common/hooks/useNumberParser';
import { useProfile, useUpdateProfile } from '../../common/hooks/useProfile';

/** The area field's state. Leaving with unsaved text asks first. */
export function useAreaForm(onSaved) {
  const { areaValue, unitSystem } = useProfile();
  const updateProfile = useUpdateProfile();
  const { formatInputValue } = useFormatters();
  const parseTypedNumber = useNumberParser();

  const storedText =
    areaValue > 0 ? formatInputValue(convertAreaToDisplay(areaValue, unitSystem), 1) : '';
  const [draftText, setDraftText] = useState(null);
  const [error, setError] = useState(null);
  const text = draftText ?? storedText;
  const finish = useDiscardGuard(text !== storedText);

  function changeText(newText) {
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
    setDraftText(null);
    Keyboard.dismiss();
    finish(onSaved);
  }

  return { text, error, changeText, saveArea };
}
