import { StyleSheet, View } from 'react-native';

import { getAvatarColor, getInitials } from './avatarAppearance';
import { Text } from './Text';

interface AvatarProps {
  /** The user or room id, which selects the colour. */
  id: string;
  name: string;
  kind?: 'person' | 'group';
  size?: number;
}

export function Avatar({ id, name, kind = 'person', size = 52 }: AvatarProps) {
  const isGroup = kind === 'group';
  const fontSize = Math.round(size * 0.38);
  const shape = {
    width: size,
    height: size,
    borderRadius: size * (isGroup ? 0.28 : 0.5),
    backgroundColor: getAvatarColor(id),
  };
  return (
    <View aria-hidden style={[styles.avatar, shape]}>
      <Text
        weight="semiBold"
        color="onAvatar"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.5 }}
      >
        {getInitials(name, isGroup ? 2 : 1)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
