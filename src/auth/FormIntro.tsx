import { StyleSheet, View } from 'react-native';

import { Text } from '../components/Text';
import { useIsShortScreen } from '../components/useIsShortScreen';
import { spacing } from '../theme';

interface FormIntroProps {
  title: string;
  message?: string;
}

export function FormIntro({ title, message }: FormIntroProps) {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={[styles.intro, !isShortScreen && styles.spaced]}>
      <Text role="heading" variant={isShortScreen ? 'heading' : 'title'}>
        {title}
      </Text>
      {message ? <Text color="textMuted">{message}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs },
  spaced: { marginVertical: spacing.sm },
});
