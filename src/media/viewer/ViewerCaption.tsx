import { ScrollView, StyleSheet } from 'react-native';

import { Text } from '../../components/Text';
import { spacing, typography } from '../../theme';

const VISIBLE_LINE_COUNT = 3;

/** Its height is fixed, so that a swipe between captions does not resize the photo. */
export function ViewerCaption({ caption }: { caption: string | undefined }) {
  return (
    <ScrollView style={styles.frame} contentContainerStyle={styles.content}>
      <Text selectable align="center" aria-live="polite">
        {caption}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, height: typography.body.lineHeight * VISIBLE_LINE_COUNT + spacing.lg },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
