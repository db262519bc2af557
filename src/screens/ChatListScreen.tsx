import { useNavigation } from '@react-navigation/native';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChatList } from '../chat/ChatList';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { SearchField } from '../components/SearchField';
import { ConnectionBanners } from '../connection/ConnectionBanners';
import { DeliveryNotice } from '../notifications/DeliveryNotice';
import { spacing } from '../theme';

export function ChatListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  return (
    <Screen insetBottom={false}>
      <ScreenHeader
        large
        title={t('common.tabs.chats')}
        actions={
          <IconButton
            icon={SquarePen}
            variant="soft"
            label={t('chat.newChat')}
            onPress={() => navigation.navigate('NewChat')}
          />
        }
      />
      <ConnectionBanners />
      <SearchField
        label={t('messageSearch.label')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <DeliveryNotice />
      <ChatList query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
