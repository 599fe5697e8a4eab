import { useHistory } from '../../components/history/hooks/useHistory';
import { HistoryView } from '../../components/history/ui/HistoryView';

export function HistoryScreen({ navigation }) {
  const history = useHistory();

  return (
    <HistoryView
      {...history}
      onOpenScan={(scan) => navigation.navigate('Result', { scanId: scan.id })}
      onScan={() => navigation.navigate('ScanPicker', undefined, { pop: true })}
      onCompare={() => navigation.navigate('Compare')}
      onBack={navigation.goBack}
    />
  );
}
