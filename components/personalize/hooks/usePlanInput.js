import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listPlanScans, MAX_PLAN_NOTES_LENGTH } from '../../../domain/treatments/personalizedTasks';
import { useAppStore } from '../../../stores/AppContext';
import { useFormatters } from '../../common/hooks/useFormatters';
import { usePlanPhotos } from './usePlanPhotos';

/** The notes, photos and scans for a personalized plan. */
export function usePlanInput() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const scans = listPlanScans(useAppStore('scans', (state) => state.records));
  const [notes, setNotes] = useState('');
  const { photoUris, addPhoto, removePhoto } = usePlanPhotos();
  const [isEmptyErrorShown, setIsEmptyErrorShown] = useState(false);

  const trimmedNotes = notes.trim();
  const hasChanges = trimmedNotes !== '' || photoUris.length > 0;
  const isEmpty = !hasChanges && scans.length === 0;
  const isTooLong = [...trimmedNotes].length > MAX_PLAN_NOTES_LENGTH;

  function getError() {
    if (isTooLong) {
      return t('personalize.notesTooLong', { max: formatNumber(MAX_PLAN_NOTES_LENGTH) });
    }
    return isEmpty && isEmptyErrorShown ? t('personalize.empty') : undefined;
  }

  /** Returns the request's input, or shows the error and returns null. */
  function validateInput() {
    setIsEmptyErrorShown(isEmpty);
    return isEmpty || isTooLong ? null : { notes: trimmedNotes, photoUris, scans };
  }

  return {
    hasChanges,
    validateInput,
    fields: {
      notes,
      notesError: getError(),
      photoUris,
      scanCount: scans.length,
      onChangeNotes: setNotes,
      onAddPhoto: addPhoto,
      onRemovePhoto: removePhoto,
    },
  };
}
