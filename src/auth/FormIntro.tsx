import { StyleSheet, View } from 'react-native';

import { Text } from '../components/Text';
import { spacing } from '../theme';

interface FormIntroProps {
  title: string;
  message?: string;
}

export function FormIntro({ title, message }: FormIntroProps) {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {message ? <Text color="textMuted">{message}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, marginVertical: spacing.sm },
});
