import { Image, StyleSheet, View } from 'react-native';

import type { UserStatus } from '../api/types';
import { getAvatarColor, getInitials } from '../components/avatarAppearance';
import { AvatarStatusDot } from '../components/AvatarStatusDot';
import { Text } from '../components/Text';
import type { ColorName } from '../theme';
import { useAttachmentFile } from '../transfers/useAttachmentFile';

interface AvatarProps {
  /** The user or room id, which selects the colour. */
  id: string;
  name: string;
  kind?: 'person' | 'group';
  size?: number;
  /** An attachment id. The initials show until the photo has loaded. */
  photoId?: string;
  status?: UserStatus;
  /** The colour behind the avatar, which outlines the status dot. */
  ringColor?: ColorName;
}

export function Avatar({
  id,
  name,
  kind = 'person',
  size = 52,
  photoId,
  status,
  ringColor = 'background',
}: AvatarProps) {
  const isGroup = kind === 'group';
  const fontSize = Math.round(size * 0.38);
  const shape = {
    width: size,
    height: size,
    borderRadius: size * (isGroup ? 0.28 : 0.5),
    backgroundColor: getAvatarColor(id),
  };
  return (
    <View style={{ width: size }}>
      <View aria-hidden style={[styles.avatar, shape]}>
        <Text
          weight="semiBold"
          color="onAvatar"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.5 }}
        >
          {getInitials(name, isGroup ? 2 : 1)}
        </Text>
        {photoId ? <AvatarPhoto photoId={photoId} /> : null}
      </View>
      {status && <AvatarStatusDot status={status} avatarSize={size} ringColor={ringColor} />}
    </View>
  );
}

function AvatarPhoto({ photoId }: { photoId: string }) {
  const { uri } = useAttachmentFile({ id: photoId, variant: 'thumbnail' });
  return uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : null;
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
