import { ListRow } from './ListRow';
import { SelectionMark } from './SelectionMark';

/** A ListRow that is one choice of several. `role` is `radio` or `checkbox`. */
export function OptionRow({ isSelected, role = 'radio', ...props }) {
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      trailing={<SelectionMark isSelected={isSelected} />}
      {...props}
    />
  );
}
