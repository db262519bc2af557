import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhoneField, type PhoneFieldProps } from './PhoneField';
import type { PhoneInput } from './phoneNumber';

interface FormPhoneFieldProps<Values extends FieldValues> extends Omit<
  PhoneFieldProps,
  'value' | 'onChange' | 'error' | 'ref'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, PhoneInput>;
}

/** A required `PhoneField` bound to a react-hook-form field. */
export function FormPhoneField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormPhoneFieldProps<Values>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name,
    rules: { validate: ({ text }: PhoneInput) => text.trim() !== '' || t('phone.required') },
  });
  return (
    <PhoneField
      {...fieldProps}
      ref={ref}
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
    />
  );
}
