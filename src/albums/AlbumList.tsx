import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/EmptyState';
import { FooterButton } from '../components/FooterButton';
import { useAlbums } from '../work/useAlbums';
import { AlbumTile } from './AlbumTile';
import { TileGrid } from './TileGrid';
import { TileGridFallback } from './TileGridFallback';

export function AlbumList({ roomId }: { roomId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useAlbums(roomId);
  if (!query.data) return <TileGridFallback query={query} />;
  return (
    <>
      {query.data.length === 0 ? (
        <EmptyState
          icon={Images}
          title={t('albums.empty.title')}
          message={t('albums.empty.message')}
        />
      ) : (
        <TileGrid
          items={query.data}
          renderTile={(album, _index, tileSize) => (
            <AlbumTile
              album={album}
              size={tileSize}
              onPress={() => navigation.navigate('Album', { roomId, albumId: album.id })}
            />
          )}
        />
      )}
      <FooterButton
        icon={Plus}
        label={t('albums.create')}
        onPress={() => navigation.navigate('AlbumName', { roomId })}
      />
    </>
  );
}
