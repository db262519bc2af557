import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormTextField, type FormTextFieldProps } from '../components/FormTextField';
import { createTextRules, type TextConstraints } from '../components/textRules';
import { typography } from '../theme';

type LongTextFieldProps<Values extends FieldValues> = TextConstraints &
  Omit<FormTextFieldProps<Values>, 'rules'>;

export function LongTextField<Values extends FieldValues>({
  limit,
  requiredMessage,
  ...fieldProps
}: LongTextFieldProps<Values>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...fieldProps}
      multiline
      rules={createTextRules({ limit, requiredMessage }, t)}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 96,
    maxHeight: 200,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
});
