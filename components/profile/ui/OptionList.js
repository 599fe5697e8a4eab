import { CardList, OptionRow } from '../../ui';

/** A card of choices. Each option has a `value` and the props of its OptionRow. */
export function OptionList({ options, selectedValue, onSelect }) {
  return (
    <CardList role="radiogroup">
      {options.map(({ value, ...rowProps }) => (
        <OptionRow
          key={String(value)}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
          {...rowProps}
        />
      ))}
    </CardList>
  );
}
