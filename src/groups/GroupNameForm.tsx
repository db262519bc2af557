import { useTranslation } from 'react-i18next';

import { LIMITS } from '../api/limits';
import { SingleFieldForm, type SingleFieldFormProps } from '../components/SingleFieldForm';

interface GroupNameFormProps<Result> extends Pick<
  SingleFieldFormProps<Result>,
  'submitLabel' | 'onSubmit' | 'onSaved' | 'children'
> {
  initialName?: string;
}

export function GroupNameForm<Result>({ initialName, ...formProps }: GroupNameFormProps<Result>) {
  const { t } = useTranslation();
  return (
    <SingleFieldForm
      {...formProps}
      name="name"
      initialText={initialName}
      label={t('groups.name.label')}
      hint={t('groups.name.hint')}
      limit={LIMITS.roomNameMaxLength}
      requiredMessage={t('groups.name.required')}
    />
  );
}
