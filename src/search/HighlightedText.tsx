import { Text as NativeText } from 'react-native';

import { Text, type TextProps } from '../components/Text';
import { createThemedStyles, fontFamilies } from '../theme';
import { splitSnippet, type Snippet } from './snippets';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  snippet: Snippet;
}

/** A search snippet with its match highlighted. */
export function HighlightedText({ snippet, ...textProps }: HighlightedTextProps) {
  const styles = useStyles();
  const { before, match, after } = splitSnippet(snippet);
  return (
    <Text {...textProps}>
      {before}
      <NativeText testID="search-match" style={styles.match}>
        {match}
      </NativeText>
      {after}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: {
    fontFamily: fontFamilies.bold,
    color: colors.accent,
    backgroundColor: colors.accentSoft,
  },
}));
