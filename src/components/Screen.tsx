import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme';

interface ScreenProps {
  /** False when something else clears the home indicator, such as the tab bar or a composer. */
  insetBottom?: boolean;
  children: ReactNode;
}

export function Screen({ insetBottom = true, children }: ScreenProps) {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: insetBottom ? bottom : 0,
    paddingLeft: left,
  };
  return <View style={[styles.screen, padding]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
