import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../theme';
import { useScrollOverflow } from './useScrollOverflow';

/** Space kept below the focused input for its error message. */
const ERROR_CLEARANCE = 64;

interface FormLayoutProps {
  /** The form's buttons. They stay at the bottom of the screen and rise with the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

/** Fills the rest of a `Screen` and scrolls the focused input above the keyboard and `footer`. */
export function FormLayout({ footer, children }: FormLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { isOverflowing, scrollProps } = useScrollOverflow();
  return (
    <>
      <KeyboardAwareScrollView
        {...scrollProps}
        bottomOffset={footerHeight + ERROR_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, isOverflowing && styles.dividedFooter]}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scroll: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.background,
    backgroundColor: colors.background,
  },
  dividedFooter: { borderTopColor: colors.border },
}));
