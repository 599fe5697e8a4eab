import { useResult } from '../../components/scan/hooks/useResult';
import { useStoredScan } from '../../components/scan/hooks/useStoredScan';
import { DeletedScanView } from '../../components/scan/ui/result/DeletedScanView';
import { ResultView } from '../../components/scan/ui/result/ResultView';

function Result({ scan, onBack }) {
  return <ResultView {...useResult(scan)} scan={scan} onBack={onBack} />;
}

export function ResultScreen({ navigation, route }) {
  const { scan, isLoading } = useStoredScan(route.params.scanId);

  if (isLoading) {
    return null;
  }
  return scan ? (
    <Result key={scan.id} scan={scan} onBack={navigation.goBack} />
  ) : (
    <DeletedScanView onBack={navigation.goBack} />
  );
}
