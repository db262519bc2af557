import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { MemberPicker } from '../groups/MemberPicker';
import type { RootScreenProps } from '../navigation/routes';
import { useCurrentUser } from '../state/useSession';

export function NewGroupScreen({ navigation }: RootScreenProps<'NewGroup'>) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  return (
    <Screen>
      <MemberPicker
        title={t('groups.newGroup')}
        memberIds={[currentUser.id]}
        submitLabel={t('groups.picker.next')}
        skipLabel={t('groups.picker.skip')}
        onSubmit={memberIds => navigation.navigate('NameGroup', { memberIds })}
      />
    </Screen>
  );
}
