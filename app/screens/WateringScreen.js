import { useWatering } from '../../components/watering/hooks/useWatering';
import { WateringView } from '../../components/watering/ui/WateringView';

export function WateringScreen({ navigation }) {
  return (
    <WateringView
      watering={useWatering()}
      onChooseLocation={() => navigation.navigate('ProfileField', { field: 'location' })}
    />
  );
}
