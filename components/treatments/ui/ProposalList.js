import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../styles/tokens';
import { CATEGORY_BADGES } from '../../schedule/categoryBadges';
import { useTaskText } from '../../schedule/hooks/useTaskText';
import { useTodayKey } from '../../common/hooks/useEnvironment';
import { useFormatters } from '../../common/hooks/useFormatters';
import { HerbicideWarning } from '../../common/ui/HerbicideWarning';
import { CardList, OptionRow, Text } from '../../ui';
import { ConflictBanners } from './ConflictBanners';

function ProposalRow({ task, isSelected, conflicts, onToggle }) {
  const { t } = useTranslation();
  const { formatMonth, formatRelativeDay } = useFormatters();
  const today = useTodayKey();
  const { title, notes, reason, amount, rate } = useTaskText()(task);

  return (
    <View>
      <OptionRow
        role="checkbox"
        {...CATEGORY_BADGES[task.category]}
        title={title}
        subtitle={task.dueDate ? formatRelativeDay(task.dueDate, today) : formatMonth(task.month)}
        isSelected={isSelected}
        onPress={() => onToggle(task.id)}
      />
      <View style={styles.details}>
        {Boolean(reason) && <Text>{reason}</Text>}
        {Boolean(amount) && <Text>{t('treatments.amountNotes', { mass: amount, rate })}</Text>}
        {Boolean(notes) && (
          <Text variant="caption" color="secondaryText">
            {notes}
          </Text>
        )}
        <ConflictBanners conflicts={conflicts} />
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
