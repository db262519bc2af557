import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import type { PickedFile } from '../../native/mediaPicker';
import { useNativeModules } from '../../native/NativeModulesContext';
import { spacing } from '../../theme';
import { FileIcon } from '../FileIcon';
import { formatFileDetails } from '../formats';

/** Fills its parent with a photo or a video. Anything that cannot be decoded shows as a file. */
export function FilePreview({ file }: { file: PickedFile }) {
  const { t } = useTranslation();
  const { VideoPlayer } = useNativeModules();
  const [isUndecodable, setIsUndecodable] = useState(false);
  const { kind, uri, name, bytes } = file;

  if (kind === 'file' || isUndecodable) {
    return (
      <View style={styles.file}>
        <FileIcon fileName={name} size={96} />
        <Text weight="semiBold" align="center" numberOfLines={3} style={styles.name}>
          {name}
        </Text>
        <Text variant="secondary" color="textMuted">
          {formatFileDetails(name, bytes)}
        </Text>
      </View>
    );
  }
  if (kind === 'video') {
    return (
      <VideoPlayer
        uri={uri}
        isPaused
        accessibilityLabel={t('media.kinds.video')}
        onError={() => setIsUndecodable(true)}
      />
    );
  }
  return (
    <Image
      accessible
      aria-label={name}
      source={{ uri }}
      resizeMode="contain"
      onError={() => setIsUndecodable(true)}
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  file: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  name: { maxWidth: '100%', marginTop: spacing.md },
});
