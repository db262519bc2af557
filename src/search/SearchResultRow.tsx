import Images from 'lucide-react-native/icons/images';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { SearchResult } from '../api/types';
import { IconCircle } from '../components/IconCircle';
import { SectionLabel } from '../components/SectionLabel';
import { Text } from '../components/Text';
import { AttachmentThumbnail } from '../media/AttachmentThumbnail';
import { createThemedStyles, sizes, spacing } from '../theme';
import { HighlightedText } from './HighlightedText';

interface SearchResultRowProps {
  result: SearchResult;
  onPress: () => void;
}

export function SearchResultRow({ result, onPress }: SearchResultRowProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { type, title, isTitleMatch, snippet, attachment } = result;
  const typeName = t(`notes.search.types.${type}`);
  return (
    <Pressable
      role="button"
      aria-label={[typeName, title, ...(isTitleMatch ? [] : [snippet.text])].join(', ')}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {attachment ? (
        <AttachmentThumbnail attachment={attachment} size={sizes.touchTarget} />
      ) : (
        <IconCircle icon={type === 'note' ? NotebookText : Images} size={sizes.touchTarget} />
      )}
      <View style={styles.texts}>
        <SectionLabel>{typeName}</SectionLabel>
        {isTitleMatch ? (
          <HighlightedText snippet={snippet} weight="semiBold" />
        ) : (
          <>
            <Text weight="semiBold" numberOfLines={1}>
              {title}
            </Text>
            <HighlightedText snippet={snippet} variant="secondary" color="textMuted" />
          </>
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.pressed },
  texts: { flex: 1 },
}));
