import { LocationQuestion } from '../location/LocationQuestion';
import { DoubleTapGuard } from '../ui';
import { AreaQuestion } from './AreaQuestion';
import { ClimateQuestion } from './ClimateQuestion';
import { GrassQuestion } from './GrassQuestion';
import { HemisphereQuestion } from './HemisphereQuestion';
import { LanguageQuestion } from './LanguageQuestion';
import { SoilQuestion } from './SoilQuestion';
import { UnitsQuestion } from './UnitsQuestion';

const QUESTIONS = {
  language: LanguageQuestion,
  unitSystem: UnitsQuestion,
  location: LocationQuestion,
  climateZone: ClimateQuestion,
  hemisphere: HemisphereQuestion,
  grassType: GrassQuestion,
  soilType: SoilQuestion,
  area: AreaQuestion,
};

/**
 * The editor of one profile `field`, for onboarding and Settings. It stores the answer itself and
 * then calls `onSubmit`. The other props are QuestionLayout's.
 */
export function ProfileQuestion(props) {
  const Question = QUESTIONS[props.field];
  return (
    <>
      <Question {...props} />
      <DoubleTapGuard />
    </>
  );
}
