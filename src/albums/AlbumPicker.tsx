import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { Album } from '../api/types';
import { Icon } from '../components/Icon';
import { IconCircle } from '../components/IconCircle';
import { ListRow } from '../components/ListRow';
import { SectionLabel } from '../components/SectionLabel';
import { AttachmentThumbnail } from '../media/AttachmentThumbnail';
import { sizes, spacing } from '../theme';

const COVER_SIZE = sizes.touchTarget;

interface AlbumPickerProps {
  albums: Album[];
  selectedId: string | undefined;
  onSelect: (albumId: string) => void;
  onCreate: () => void;
}

export function AlbumPicker({ albums, selectedId, onSelect, onCreate }: AlbumPickerProps) {
  const { t } = useTranslation();
  return (
    <FlatList
      data={albums}
      extraData={selectedId}
      keyExtractor={album => album.id}
      ListHeaderComponent={
        <>
          <SectionLabel style={styles.label}>{t('albums.saving.chooseAlbum')}</SectionLabel>
          <ListRow
            chevron
            leading={<IconCircle icon={Plus} size={COVER_SIZE} />}
            title={t('albums.create')}
            onPress={onCreate}
          />
        </>
      }
      renderItem={({ item: { id, name, photoCount, cover } }) => (
        <ListRow
          role="radio"
          checked={id === selectedId}
          leading={
            cover ? (
              <AttachmentThumbnail attachment={cover} size={COVER_SIZE} />
            ) : (
              <IconCircle icon={Images} tone="neutral" size={COVER_SIZE} />
            )
          }
          title={name}
          subtitle={t('albums.photoCount', { count: photoCount })}
          trailing={
            id === selectedId ? (
              <Icon icon={CircleCheck} color="accent" size={26} />
            ) : (
              <Icon icon={Circle} color="textMuted" size={26} />
            )
          }
          onPress={() => onSelect(id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
