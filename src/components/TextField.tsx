import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createThemedStyles, spacing, typography, useTheme } from '../theme';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown below the input while there is no `error`. */
  hint?: string;
  error?: string;
  /** A control placed before the input, below the label. */
  leading?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  leading,
  secureTextEntry,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="secondary" weight="semiBold">
        {label}
      </Text>
      <View style={styles.row}>
        {leading}
        <InputFrame isFocused={isFocused} isInvalid={Boolean(error)}>
          <TextInput
            aria-label={label}
            keyboardAppearance={scheme}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.accent}
            secureTextEntry={secureTextEntry && !isRevealed}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, style]}
            {...inputProps}
          />
          {secureTextEntry && (
            <IconButton
              icon={isRevealed ? EyeOff : Eye}
              color="textMuted"
              label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )}
        </InputFrame>
      </View>
      <FieldError message={error} />
      {!error && hint ? (
        <Text variant="secondary" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
