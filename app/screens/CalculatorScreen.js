import { Screen } from '../../components/ui';

export function CalculatorScreen() {
  return <Screen />;
}
