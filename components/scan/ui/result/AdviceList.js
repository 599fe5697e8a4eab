import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../../styles/tokens';
import { Icon, Text } from '../../../ui';

export function AdviceList({ texts, icon = 'check', tone = 'primary' }) {
  return (
    <View style={styles.list}>
      {texts.map((text, index) => (
        <View key={index} style={styles.item}>
          <Icon name={icon} size={20} color={tone} />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  text: { flex: 1 },
});
