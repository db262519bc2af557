import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ApiError } from '../api/errors';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { FieldError } from '../components/FieldError';
import { FormLayout } from '../components/FormLayout';
import { FormPhoneField } from '../components/FormPhoneField';
import { convertToE164, emptyPhoneInput, phoneErrorFields } from '../components/phoneNumber';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { Text } from '../components/Text';
import { useFormSubmit } from '../components/useFormSubmit';
import { ConnectionBanners } from '../connection/ConnectionBanners';
import { LookUpResultAction } from '../contacts/LookUpResultAction';
import { ProfileSummary } from '../contacts/ProfileSummary';
import { QrCodeOptions } from '../contacts/QrCodeOptions';
import type { RootScreenProps } from '../navigation/routes';
import { useCurrentUser } from '../state/useSession';
import { useLookUpContact } from '../users/useContacts';

export function AddContactScreen({ navigation }: RootScreenProps<'AddContact'>) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const lookUp = useLookUpContact();
  const form = useForm({ defaultValues: { phone: emptyPhoneInput } });
  const phone = convertToE164(useWatch({ control: form.control, name: 'phone' }));
  const { submit, isSubmitting, formError } = useFormSubmit(form, findProfile, {
    ...phoneErrorFields,
    user_not_found: 'phone',
    user_is_self: 'phone',
  });
  // Editing the number hides the previous result.
  const isCurrentResult = lookUp.variables?.phone === phone && lookUp.data?.id !== currentUser.id;
  const profile = isCurrentResult ? lookUp.data : undefined;

  async function findProfile() {
    const { id } = await lookUp.mutateAsync({ phone });
    if (id === currentUser.id) {
      throw new ApiError({ code: 'user_is_self', message: 'phone belongs to the current user' });
    }
    Keyboard.dismiss();
  }

  return (
    <Screen>
      <ScreenHeader title={t('contacts.add')} onBack={navigation.goBack} />
      <ConnectionBanners />
      <FormLayout
        footer={
          profile ? (
            <LookUpResultAction profile={profile} />
          ) : (
            <>
              <FieldError message={formError} />
              <Button label={t('contacts.lookUp.submit')} loading={isSubmitting} onPress={submit} />
            </>
          )
        }
      >
        <Text color="textMuted">{t('contacts.lookUp.message')}</Text>
        <FormPhoneField autoFocus control={form.control} name="phone" onSubmitEditing={submit} />
        {profile ? (
          <Card>
            <ProfileSummary profile={profile} />
          </Card>
        ) : (
          <QrCodeOptions />
        )}
      </FormLayout>
    </Screen>
  );
}
