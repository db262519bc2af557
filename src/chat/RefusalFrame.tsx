import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';

/** Sets the notice of a refused message or edit apart from the bubbles around it. */
export function RefusalFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.frame}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignSelf: 'stretch',
    marginVertical: spacing.xs,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.danger,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
