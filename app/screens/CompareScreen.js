import { useComparison } from '../../components/history/hooks/useComparison';
import { CompareView } from '../../components/history/ui/CompareView';

export function CompareScreen({ navigation }) {
  const comparison = useComparison();

  return (
    <CompareView
      {...comparison}
      onScan={() => navigation.navigate('ScanPicker', undefined, { pop: true })}
      onBack={navigation.goBack}
    />
  );
}
