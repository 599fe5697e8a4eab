import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '../../../styles/tokens';
import { IconBadge, SelectionMark, Text, Touchable } from '../../ui';
import { CATEGORY_BADGES } from '../categoryBadges';
import { TaskTags } from './TaskTags';

export function TaskRow({
  occurrence,
  title,
  subtitle,
  bestDay,
  hasConflict,
  hasHerbicide,
  onOpen,
  onToggle,
}) {
  const isCompleted = occurrence.status === 'completed';

  return (
    <View style={styles.row}>
      <Touchable style={styles.summary} onPress={onOpen}>
        <IconBadge {...CATEGORY_BADGES[occurrence.task.category]} />
        <View style={styles.text}>
          <Text
            variant="row"
            color={isCompleted ? 'secondaryText' : 'text'}
            style={isCompleted && styles.completedTitle}
          >
            {title}
          </Text>
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
          {Boolean(bestDay) && (
            <Text variant="captionStrong" color="primary">
              {bestDay}
            </Text>
          )}
          <TaskTags
            occurrence={occurrence}
            hasConflict={hasConflict}
            hasHerbicide={hasHerbicide}
            style={styles.tags}
          />
        </View>
      </Touchable>
      <Touchable
        role="checkbox"
        aria-label={title}
        aria-checked={isCompleted}
        style={styles.checkbox}
        onPress={onToggle}
      >
        <SelectionMark isSelected={isCompleted} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  summary: {
    flex: 1,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flex: 1, gap: 1 },
  completedTitle: { textDecorationLine: 'line-through' },
  tags: { marginTop: SPACING.xs, gap: SPACING.xs },
  checkbox: {
    width: MIN_TARGET_SIZE,
    marginEnd: -SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
