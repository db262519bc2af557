import { getCountryCallingCode } from 'libphonenumber-js/min';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { createThemedStyles, opacities, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { OptionSheet } from './OptionSheet';
import { formatCountryPrefix, phoneCountries, type PhoneInput } from './phoneNumber';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

export interface PhoneFieldProps extends Pick<
  TextFieldProps,
  'error' | 'hint' | 'autoFocus' | 'autoComplete' | 'onSubmitEditing' | 'ref'
> {
  value: PhoneInput;
  onChange: (value: PhoneInput) => void;
}

export function PhoneField({ value, onChange, ...fieldProps }: PhoneFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const prefix = formatCountryPrefix(value);

  return (
    <>
      <TextField
        {...fieldProps}
        label={t('phone.label')}
        inputMode="tel"
        enterKeyHint="done"
        value={value.text}
        onChangeText={text => onChange({ ...value, text })}
        leading={
          <Pressable
            role="button"
            aria-label={t('phone.countryButton', { country: prefix })}
            onPress={() => setIsPickerVisible(true)}
            style={({ pressed }) => [styles.country, pressed && styles.pressed]}
          >
            <Text>{prefix}</Text>
            <Icon icon={ChevronDown} color="textMuted" size={18} />
          </Pressable>
        }
      />
      <OptionSheet
        visible={isPickerVisible}
        title={t('phone.country')}
        options={phoneCountries.map(country => ({
          value: country,
          title: `${t(`phone.countries.${country}`)} (+${getCountryCallingCode(country)})`,
        }))}
        value={value.country}
        onChange={country => onChange({ ...value, country })}
        onClose={() => setIsPickerVisible(false)}
        footer={
          <Text variant="secondary" color="textMuted" style={styles.hint}>
            {t('phone.otherCountryHint')}
          </Text>
        }
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  country: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  pressed: { opacity: opacities.pressed },
  hint: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
