import type { ReactNode } from 'react';

import { Button } from '../components/Button';
import { FieldError } from '../components/FieldError';
import { FormLayout } from '../components/FormLayout';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import type { FormSubmit } from '../components/useFormSubmit';
import { ConnectionBanners } from '../connection/ConnectionBanners';

interface AccountFormProps {
  title: string;
  onBack?: () => void;
  headerAction?: ReactNode;
  submitLabel: string;
  submission: FormSubmit;
  children: ReactNode;
}

/** The frame of an account screen: header, scrolling content and one primary action. */
export function AccountForm({
  title,
  onBack,
  headerAction,
  submitLabel,
  submission,
  children,
}: AccountFormProps) {
  return (
    <Screen>
      <ScreenHeader title={title} onBack={onBack} actions={headerAction} />
      <ConnectionBanners />
      <FormLayout
        footer={
          <>
            <FieldError message={submission.formError} />
            <Button
              label={submitLabel}
              loading={submission.isSubmitting}
              onPress={submission.submit}
            />
          </>
        }
      >
        {children}
      </FormLayout>
    </Screen>
  );
}
