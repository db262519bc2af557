import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';

interface CardProps {
  /** Lays the children out edge to edge with a divider between them, for `ListRow`s. */
  divided?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ divided = false, style, children }: CardProps) {
  const styles = useStyles();
  if (!divided) return <View style={[styles.card, styles.padded, style]}>{children}</View>;

  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  padded: { padding: spacing.lg },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
}));
