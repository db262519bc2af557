import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AlbumList } from '../albums/AlbumList';
import { countCodePoints, LIMITS } from '../api/limits';
import { FieldError } from '../components/FieldError';
import { SearchField } from '../components/SearchField';
import { SegmentedControl } from '../components/SegmentedControl';
import type { RootScreenProps } from '../navigation/routes';
import { NoteList } from '../notes/NoteList';
import { RoomToolFrame } from '../rooms/RoomToolFrame';
import { RoomSearchResults } from '../search/RoomSearchResults';
import { spacing } from '../theme';

const SECTIONS = ['notes', 'albums'] as const;

export function NotesAndAlbumsScreen({ route }: RootScreenProps<'NotesAndAlbums'>) {
  const { roomId } = route.params;
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('notes');
  const [query, setQuery] = useState('');
  const queryLength = countCodePoints(query.trim());
  const limit = LIMITS.searchQueryMaxLength;
  const isBrowsing = queryLength === 0;
  const isTooLong = queryLength > limit;

  return (
    <RoomToolFrame
      describeUnsent={count => t('checklist.offlineWithUnsent', { count })}
      roomId={roomId}
      title={t('notes.library.title')}
    >
      <View style={styles.controls}>
        <SearchField label={t('notes.search.label')} value={query} onChangeText={setQuery} />
        {isTooLong && <FieldError message={t('errors.maxLength', { limit })} />}
        {isBrowsing && (
          <SegmentedControl
            label={t('notes.library.title')}
            options={SECTIONS.map(value => ({
              value,
              title: t(`notes.library.sections.${value}`),
            }))}
            value={section}
            onChange={setSection}
          />
        )}
      </View>
      {isBrowsing && section === 'notes' && <NoteList roomId={roomId} />}
      {isBrowsing && section === 'albums' && <AlbumList roomId={roomId} />}
      {!isBrowsing && !isTooLong && <RoomSearchResults roomId={roomId} query={query} />}
    </RoomToolFrame>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
