import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isQuestionTooLong } from '../../../domain/assistant/message';
import { useServices, useStores } from '../../../stores/AppContext';

const EMPTY_DRAFT = { text: '', photoUri: null, scan: null };
// A file write on every keystroke would slow typing.
const SAVE_DELAY_MS = 500;

/** The unsent question. `attachment` is the route parameter that useAskAssistant passes. */
export function useDraft(attachment) {
  const { t } = useTranslation();
  const { photoEditor, photoFiles } = useServices();
  const { text: savedText, saveText } = useStores().messagesDraft.getState();
  const [draft, setDraft] = useState({ ...EMPTY_DRAFT, text: savedText });
  const [appliedAttachment, setAppliedAttachment] = useState(null);
  const { text, photoUri } = draft;
  const updateDraft = (changes) => setDraft((current) => ({ ...current, ...changes }));

  if (attachment && attachment !== appliedAttachment) {
    setAppliedAttachment(attachment);
    const defaultText = attachment.scan ? t('assistant.scanQuestion') : '';
    updateDraft({ ...attachment, text: text || defaultText });
  }

  useEffect(() => {
    const timeoutId = setTimeout(saveText, SAVE_DELAY_MS, text);
    return () => clearTimeout(timeoutId);
  }, [saveText, text]);

  useEffect(() => {
    if (photoUri === null) {
      return undefined;
    }
    return () => {
      photoFiles.deleteTemporaryPhoto(photoUri);
    };
  }, [photoFiles, photoUri]);

  async function attachPhoto(pickedPhoto) {
    const { uri } = await photoEditor.preparePhoto(pickedPhoto);
    await photoFiles.deleteTemporaryPhoto(pickedPhoto.uri);
    updateDraft({ photoUri: uri });
  }

  const isTooLong = isQuestionTooLong(text);

  return {
    ...draft,
    hasAttachment: photoUri !== null || draft.scan !== null,
    isTooLong,
    isSendable: !isTooLong && (text.trim() !== '' || photoUri !== null),
    setText: (nextText) => updateDraft({ text: nextText }),
    attachPhoto,
    removeAttachment: () => updateDraft({ photoUri: null, scan: null }),
    clearDraft: () => setDraft(EMPTY_DRAFT),
  };
}
