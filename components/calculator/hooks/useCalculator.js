import { useState } from 'react';

import { calculateApplication, getDefaultTarget } from '../../../domain/fertilizer/application';
import { getGramsPerSizeUnit, parseBagForm } from '../../../domain/fertilizer/bag';
import { useAppStore } from '../../../stores/AppContext';
import { useFormatters } from '../../common/hooks/useFormatters';
import { useNumberParser } from '../../common/hooks/useNumberParser';
import { useProfile } from '../../common/hooks/useProfile';

const EMPTY_FORM = { n: '', p: '', k: '', size: '', isSlowRelease: false };

function createForm(bag, unitSystem, formatValue) {
  return {
    n: formatValue(bag.n),
    p: formatValue(bag.p),
    k: formatValue(bag.k),
    size: formatValue(bag.massGrams / getGramsPerSizeUnit(unitSystem)),
    isSlowRelease: bag.isSlowRelease,
  };
}

/** `requestedTarget` is `{ nutrient, gramsPerM2 }`, or absent for a light dose. */
export function useCalculator(requestedTarget) {
  const profile = useProfile();
  const { formatInputValue } = useFormatters();
  const parseTypedNumber = useNumberParser();
  const { bag: lastBag, setBag } = useAppStore('fertilizerBag');
  const [form, setForm] = useState(() =>
    lastBag ? createForm(lastBag, profile.unitSystem, formatInputValue) : EMPTY_FORM,
  );

  const parseForm = (values) => parseBagForm(values, profile.unitSystem, parseTypedNumber);

  function changeForm(changes) {
    const changedForm = { ...form, ...changes };
    const changedBag = parseForm(changedForm).bag;
    setForm(changedForm);
    if (changedBag) {
      setBag(changedBag);
    }
  }

  const { bag, errors, isOverFull } = parseForm(form);
  const target = bag && (requestedTarget ?? getDefaultTarget(bag));
  const application = bag && calculateApplication({ bag, target, profile });

  return {
    form,
    errors,
    isOverFull,
    application,
    missingNutrient: bag && !application ? target.nutrient : null,
    areaM2: profile.areaValue,
    unitSystem: profile.unitSystem,
    onChange: changeForm,
  };
}
