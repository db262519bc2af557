import { StyleSheet, View } from 'react-native';

import { Button, type ButtonVariant } from '../components/Button';
import { spacing } from '../theme';

export interface CardAction {
  label: string;
  variant: ButtonVariant;
  loading?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** The buttons of a card, side by side while their labels fit. */
export function ActionButtons({ actions }: { actions: CardAction[] }) {
  if (actions.length === 0) return null;
  return (
    <View style={styles.row}>
      {actions.map(action => (
        <Button key={action.label} {...action} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '46%', maxWidth: '100%', paddingHorizontal: spacing.sm },
});
