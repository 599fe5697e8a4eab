import { NUTRIENTS, rateNutrient } from '../../../domain/soil/nutrients';
import { assessPh } from '../../../domain/soil/ph';
import { useProfile } from '../../common/hooks/useProfile';
import { useScanSteps } from '../../treatments/hooks/useScanSteps';

/** Interprets a soil scan for the user's lawn. */
export function useSoilResult(scan) {
  const { result } = scan;
  const { grassType, soilType, areaValue } = useProfile();
  const steps = useScanSteps(scan);

  const phAssessment = assessPh({ ...result, grassType });
  const nutrientReadings = NUTRIENTS.map((nutrient) => {
    const value = result[nutrient];
    const details = result.nutrientDetails[nutrient];
    const level = rateNutrient({ nutrient, value, details, soilType });
    return { nutrient, value, unit: details.unit, level };
  });
  const hasPhCorrection = steps.some(
    ({ kind, amendment }) => kind === 'applyAmendment' && amendment.nutrient === null,
  );

  return {
    phAssessment,
    nutrientReadings,
    areaM2: areaValue,
    firstSteps: steps.filter(({ applicationNumber = 1 }) => applicationNumber === 1),
    hasRatedValue: phAssessment !== null || nutrientReadings.some(({ level }) => level !== null),
    hasUnratedValue: nutrientReadings.some(({ value, level }) => value !== null && level === null),
    isSoilTypeAssumed: hasPhCorrection && soilType === 'unknown',
  };
}
