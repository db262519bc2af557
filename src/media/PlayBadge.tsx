import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { Icon } from '../components/Icon';
import { createThemedStyles, radii } from '../theme';

export function PlayBadge({ size }: { size: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, { width: size, height: size }]}>
      <Icon icon={Play} color="onScrim" size={size / 2} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
}));
