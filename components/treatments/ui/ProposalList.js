import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../styles/tokens';
import { CATEGORY_BADGES } from '../../schedule/categoryBadges';
import { useTodayKey } from '../../shared/hooks/useEnvironment';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { HerbicideWarning } from '../../shared/ui/HerbicideWarning';
import { CardList, OptionRow, Text } from '../../ui';
import { ConflictBanners } from './ConflictBanners';

function ProposalRow({ task, isSelected, conflicts, onToggle }) {
  const { formatMonth, formatRelativeDay } = useFormatters();
  const today = useTodayKey();

  return (
    <View>
      <OptionRow
        role="checkbox"
        {...CATEGORY_BADGES[task.category]}
        title={task.title}
        subtitle={task.dueDate ? formatRelativeDay(task.dueDate, today) : formatMonth(task.month)}
        isSelected={isSelected}
        onPress={() => onToggle(task.id)}
      />
      <View style={styles.details}>
        {Boolean(task.reason) && <Text>{task.reason}</Text>}
        {Boolean(task.notes) && (
          <Text variant="caption" color="secondaryText">
            {task.notes}
          </Text>
        )}
        <ConflictBanners task={task} conflicts={conflicts} />
      </View>
    </View>
  );
}

/** `items` are those of useProposalSelection. */
export function ProposalList({ items, onToggle }) {
  return (
    <>
      <CardList>
        {items.map((item) => (
          <ProposalRow key={item.task.id} {...item} onToggle={onToggle} />
        ))}
      </CardList>
      {items.some(({ task }) => task.advisesHerbicide) && <HerbicideWarning />}
    </>
  );
}

const styles = StyleSheet.create({
  details: { marginTop: -SPACING.xs, paddingBottom: 14, gap: 6 },
});
