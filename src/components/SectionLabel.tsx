import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { Text } from './Text';

interface SectionLabelProps {
  style?: StyleProp<TextStyle>;
  children: string;
}

export function SectionLabel({ style, children }: SectionLabelProps) {
  return (
    <Text
      role="heading"
      variant="caption"
      weight="semiBold"
      color="textMuted"
      style={[styles.label, style]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { textTransform: 'uppercase' },
});
