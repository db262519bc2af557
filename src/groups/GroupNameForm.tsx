import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../api/limits';
import { SingleFieldForm } from '../components/SingleFieldForm';

interface GroupNameFormProps {
  initialName?: string;
  submitLabel: string;
  onSubmit: (name: string) => Promise<void>;
  /** Shown below the field. */
  children?: ReactNode;
}

export function GroupNameForm({ initialName, ...formProps }: GroupNameFormProps) {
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
