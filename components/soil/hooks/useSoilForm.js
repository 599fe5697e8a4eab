import { useState } from 'react';

import { applySoilDraft, createSoilDraft, SOIL_FIELDS } from '../../../domain/soil/soilForm';
import { useFormatters } from '../../common/hooks/useFormatters';
import { useNumberParser } from '../../common/hooks/useNumberParser';

/** Edits the values of a soil `result`. A field that is not touched keeps its stored value. */
export function useSoilForm(result) {
  const { formatInputValue } = useFormatters();
  const parseTypedNumber = useNumberParser();
  const [drafts, setDrafts] = useState({});
  const [errors, setErrors] = useState({});

  function getFieldProps(field) {
    const draft = drafts[field] ?? createSoilDraft(result, field, formatInputValue);
    function onChange(changes) {
      setDrafts({ ...drafts, [field]: { ...draft, ...changes } });
      setErrors({ ...errors, [field]: undefined, form: undefined });
    }
    return { field, draft, error: errors[field], onChange };
  }

  /**
   * Returns the edited result, or shows the errors and returns null. With `emptyError`, a result
   * without any value is refused with that message.
   */
  function validateForm(emptyError) {
    const nextErrors = {};
    let editedResult = result;
    for (const [field, draft] of Object.entries(drafts)) {
      const outcome = applySoilDraft(editedResult, field, draft, parseTypedNumber);
      nextErrors[field] = outcome.error;
      editedResult = outcome.result ?? editedResult;
    }
    if (SOIL_FIELDS.every((field) => editedResult[field] === null)) {
      nextErrors.form = emptyError;
    }
    setErrors(nextErrors);
    return Object.values(nextErrors).some(Boolean) ? null : editedResult;
  }

  return {
    hasChanges: Object.keys(drafts).length > 0,
    error: [...SOIL_FIELDS, 'form'].map((name) => errors[name]).find(Boolean),
    getFieldProps,
    validateForm,
  };
}
