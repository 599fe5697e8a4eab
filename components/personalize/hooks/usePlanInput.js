import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  listPlanScans,
  MAX_PLAN_NOTES_LENGTH,
  MAX_PLAN_PHOTO_COUNT,
} from '../../../domain/treatments/personalizedTasks';
import { useAppStore, useServices } from '../../../stores/AppContext';
import { useFormatters } from '../../shared/hooks/useFormatters';

/** The notes, photos and scans for a personalized plan. */
export function usePlanInput() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { photoEditor } = useServices();
  const scans = listPlanScans(useAppStore('scans', (state) => state.records));
  const [notes, setNotes] = useState('');
  const [photoUris, setPhotoUris] = useState([]);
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

  async function addPhoto(photo) {
    const { uri } = await photoEditor.preparePhoto(photo);
    setPhotoUris((uris) => [...uris, uri].slice(0, MAX_PLAN_PHOTO_COUNT));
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
      onRemovePhoto: (removedIndex) =>
        setPhotoUris(photoUris.filter((_uri, index) => index !== removedIndex)),
    },
  };
}
