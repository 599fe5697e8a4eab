import { StyleSheet, View } from 'react-native';

import { parseMarkdown } from '../../../domain/assistant/markdown';
import { SPACING } from '../../../styles/tokens';
import { Text } from '../../ui';

const LIST_INDENT = 22;

function Block({ depth, marker, spans }) {
  const indentCount = marker ? depth - 1 : depth;

  return (
    <View style={[styles.block, { paddingStart: indentCount * LIST_INDENT }]}>
      {Boolean(marker) && (
        <Text variant="bodyStrong" color="primary" style={styles.marker}>
          {marker}
        </Text>
      )}
      <Text selectable style={styles.text}>
        {spans.map(({ text, isBold }, index) =>
          isBold ? (
            <Text key={index} variant="bodyStrong">
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </View>
  );
}

export function MarkdownText({ text }) {
  return parseMarkdown(text).map((block, index) => <Block key={index} {...block} />);
}

const styles = StyleSheet.create({
  block: { flexDirection: 'row' },
  marker: { minWidth: LIST_INDENT, paddingEnd: SPACING.xs, flexShrink: 0 },
  text: { flexShrink: 1 },
});
