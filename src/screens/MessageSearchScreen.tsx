import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { ConnectionBanners } from '../connection/ConnectionBanners';
import type { RootScreenProps } from '../navigation/routes';
import { MessageSearchResults } from '../search/MessageSearchResults';
import { spacing } from '../theme';

export function MessageSearchScreen({ navigation, route }: RootScreenProps<'MessageSearch'>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <Screen>
      <View style={styles.header}>
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigation.goBack} />
        <SearchField
          autoFocus
          label={t('messageSearch.roomLabel')}
          value={query}
          onChangeText={setQuery}
          style={styles.fill}
        />
      </View>
      <ConnectionBanners />
      <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.fill}>
        {query.trim() ? (
          <MessageSearchResults query={query} roomId={route.params.roomId} />
        ) : (
          <EmptyState
            icon={Search}
            title={t('messageSearch.promptTitle')}
            message={t('messageSearch.promptMessage')}
          />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  fill: { flex: 1 },
});
