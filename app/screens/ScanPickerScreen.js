import { RecentScans } from '../../components/history/RecentScans';
import { useScanPicker } from '../../components/scan/hooks/useScanPicker';
import { PhotoSourceSheet } from '../../components/scan/ui/PhotoSourceSheet';
import { ScanPickerView } from '../../components/scan/ui/ScanPickerView';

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
        <PhotoSourceSheet
          type={picker.selectedType}
          onPicked={picker.openCapture}
          onClose={picker.clearType}
        />
      )}
    </ScanPickerView>
  );
}
