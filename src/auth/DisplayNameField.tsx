import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '../components/FormTextField';
import { spacing } from '../theme';
import { ProfilePhotoButton } from './ProfilePhotoButton';
import type { DisplayNameValues } from './useDisplayNameForm';
import { validateDisplayName } from './validation';

const PREVIEW_SIZE = 96;

interface DisplayNameFieldProps {
  control: Control<DisplayNameValues>;
  onSubmit: () => void;
}

/** The name input below the profile photo, which previews the name's initial. */
export function DisplayNameField({ control, onSubmit }: DisplayNameFieldProps) {
  const { t } = useTranslation();
  const displayName = useWatch({ control, name: 'displayName' }).trim();
  return (
    <>
      <View style={styles.preview}>
        <ProfilePhotoButton name={displayName} size={PREVIEW_SIZE} />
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
