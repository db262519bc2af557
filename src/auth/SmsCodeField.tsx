import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldError } from '../components/FieldError';
import { InputFrame } from '../components/InputFrame';
import { Text } from '../components/Text';
import { spacing, useTheme } from '../theme';
import { normalizeSmsCode, SMS_CODE_LENGTH } from './smsCode';

interface SmsCodeFieldProps {
  value: string;
  error?: string;
  onChange: (code: string) => void;
  /** Called when an edit produces a new complete code. */
  onComplete: () => void;
}

/** One invisible input over six boxes, so that paste and SMS autofill enter the whole code. */
export function SmsCodeField({ value, error, onChange, onComplete }: SmsCodeFieldProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, SMS_CODE_LENGTH - 1);

  function handleChangeText(text: string) {
    const code = normalizeSmsCode(text);
    if (code === value) return;
    onChange(code);
    if (code.length === SMS_CODE_LENGTH) onComplete();
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: SMS_CODE_LENGTH }, (_, index) => (
            <InputFrame
              key={index}
              isFocused={isFocused && index === activeIndex}
              isInvalid={Boolean(error) && value.length === SMS_CODE_LENGTH}
              style={styles.box}
            >
              <Text variant="title" weight="semiBold">
                {value[index]}
              </Text>
            </InputFrame>
          ))}
        </View>
        <TextInput
          aria-label={t('auth.smsCode.label')}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={scheme}
          selectionColor="transparent"
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { minHeight: 60, justifyContent: 'center' },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
