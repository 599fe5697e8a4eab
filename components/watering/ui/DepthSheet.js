import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNumberParser } from '../../common/hooks/useNumberParser';
import { useOverlays } from '../../common/hooks/useOverlays';
import { useProfile } from '../../common/hooks/useProfile';
import { Button, Sheet, TextField } from '../../ui';

/**
 * Asks for one depth. `ranges` holds its limits by unit system, and `onSave`
 * receives it as typed, in millimetres or inches.
 */
export function DepthSheet({
  title,
  label,
  hint,
  initialText = '',
  ranges,
  onSave,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  const { confirmDiscard } = useOverlays();
  const parseTypedNumber = useNumberParser();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState(null);
  const unit = t(unitSystem === 'imperial' ? 'units.inches' : 'units.mm', { value: '' }).trim();
  const isEdited = text !== initialText;

  function handleChangeText(newText) {
    setText(newText);
    setError(null);
  }

  function handleSave() {
    const parsed = parseTypedNumber(text, ranges[unitSystem]);
    if (parsed.error) {
      setError(parsed.error);
      return;
    }
    // `initialText` is rounded for display, so saving it unedited would change the stored value.
    if (isEdited) onSave(parsed.value);
    onClose();
  }

  return (
    <Sheet title={title} confirmClose={isEdited ? confirmDiscard : undefined} onClose={onClose}>
      {children}
      <TextField
        label={label}
        hint={hint}
        error={error}
        suffix={unit}
        inputMode="decimal"
        selectTextOnFocus
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSave}
      />
      <Button label={t('common.save')} onPress={handleSave} />
    </Sheet>
  );
}
