import LinkIcon from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { LinkNotice } from '../../links/LinkNotice';
import { useLinkOpening } from '../../links/useLinkOpening';
import { useRoomMedia } from '../../rooms/useRoomMedia';
import { createThemedStyles, radii, spacing } from '../../theme';
import { listLibraryEntries } from './libraryEntries';
import { LibraryList } from './LibraryList';
import { useMessageOrigin } from './useMessageOrigin';

export function RoomLinks({ roomId }: { roomId: string }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { openLink, linkDialog } = useLinkOpening();
  const getOrigin = useMessageOrigin();
  const query = useRoomMedia(roomId, 'links');
  return (
    <>
      <LibraryList
        query={query}
        entries={listLibraryEntries(query.data, message => message.links)}
        emptyIcon={LinkIcon}
        emptyTitle={t('media.library.empty.links')}
        renderEntry={({ item: link, message }) => (
          <Pressable
            role="link"
            onPress={() => openLink(link)}
            style={({ pressed }) => [styles.row, pressed && styles.pressed]}
          >
            <IconCircle
              icon={LinkIcon}
              size={44}
              tone={link.verdict === 'suspicious' ? 'danger' : 'accent'}
            />
            <View style={styles.text}>
              <Text variant="secondary" weight="semiBold" numberOfLines={2}>
                {link.url}
              </Text>
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                {getOrigin(message)}
              </Text>
              <LinkNotice link={link} />
            </View>
          </Pressable>
        )}
      />
      {linkDialog}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.photo,
  },
  pressed: { backgroundColor: colors.pressed },
  text: { flex: 1 },
}));
