import { Icon } from './Icon';

export function SelectionMark({ isSelected }) {
  return isSelected ? (
    <Icon name="check-circle" size={26} color="primary" />
  ) : (
    <Icon name="circle-outline" size={26} color="outline" />
  );
}
