import { useNavigation } from '@react-navigation/native';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '../components/EmptyState';
import { FooterButton } from '../components/FooterButton';
import { ContentFallback } from '../rooms/ContentFallback';
import { spacing } from '../theme';
import { useNotes } from '../work/useNotes';
import { NoteCard } from './NoteCard';

export function NoteList({ roomId }: { roomId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useNotes(roomId);
  if (!query.data) return <ContentFallback query={query} />;
  return (
    <>
      {query.data.length === 0 ? (
        <EmptyState
          icon={NotebookText}
          title={t('notes.empty.title')}
          message={t('notes.empty.message')}
        />
      ) : (
        <FlatList
          data={query.data}
          keyExtractor={note => note.id}
          renderItem={({ item }) => (
            <NoteCard
              note={item}
              onPress={() => navigation.navigate('Note', { roomId, noteId: item.id })}
            />
          )}
          contentContainerStyle={styles.content}
        />
      )}
      <FooterButton
        icon={Plus}
        label={t('notes.create')}
        onPress={() => navigation.navigate('NewNote', { roomId })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
