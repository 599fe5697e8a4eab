import { RecentScans } from '../../components/history/RecentScans';
import { useScanPicker } from '../../components/scan/hooks/useScanPicker';
import { ScanPickerView } from '../../components/scan/ui/ScanPickerView';
import { ScanTipSheet } from '../../components/scan/ui/ScanTipSheet';

export function ScanPickerScreen({ navigation }) {
  const picker = useScanPicker();

  return (
    <ScanPickerView
      isOnline={picker.isOnline}
      isPremium={picker.isPremium}
      remainingScans={picker.remainingScans}
      onSelectType={picker.selectType}
      onTypeSoilValues={() => navigation.navigate('SoilEntry')}
      onClose={navigation.goBack}
    >
      <RecentScans />
      {picker.selectedType && (
        <ScanTipSheet
          type={picker.selectedType}
          onPicked={picker.openCapture}
          onClose={picker.clearType}
        />
      )}
    </ScanPickerView>
  );
}
