import UserRound from 'lucide-react-native/icons/user-round';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../components/Avatar';
import { FormTextField } from '../components/FormTextField';
import { IconCircle } from '../components/IconCircle';
import { useCurrentUser } from '../session/useSession';
import { spacing } from '../theme';
import type { DisplayNameValues } from './useDisplayNameForm';
import { validateDisplayName } from './validation';

const PREVIEW_SIZE = 96;

interface DisplayNameFieldProps {
  control: Control<DisplayNameValues>;
  onSubmit: () => void;
}

/** The name input below a preview of the avatar that the name produces. */
export function DisplayNameField({ control, onSubmit }: DisplayNameFieldProps) {
  const { t } = useTranslation();
  const { id } = useCurrentUser();
  const displayName = useWatch({ control, name: 'displayName' }).trim();
  return (
    <>
      <View style={styles.preview}>
        {displayName ? (
          <Avatar id={id} name={displayName} size={PREVIEW_SIZE} />
        ) : (
          <IconCircle icon={UserRound} size={PREVIEW_SIZE} />
        )}
      </View>
      <FormTextField
        control={control}
        name="displayName"
        rules={{ validate: name => validateDisplayName(name, t) }}
        label={t('auth.name')}
        hint={t('auth.nameHint')}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', paddingVertical: spacing.sm },
});
