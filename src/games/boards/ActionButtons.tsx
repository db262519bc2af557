import Check from 'lucide-react-native/icons/check';
import Shuffle from 'lucide-react-native/icons/shuffle';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { spacing } from '../../theme';
import { ACTION_CODES } from '../view';
import { isCompleteMove } from './tapPath';
import type { MoveInput } from './useMoveSelection';

const actions = [
  { name: 'pass', icon: SkipForward, variant: 'primary' },
  { name: 'shuffle', icon: Shuffle, variant: 'secondary' },
  { name: 'ready', icon: Check, variant: 'primary' },
] as const;

/** A button for each legal move that is an action code. */
export function ActionButtons({ view, disabled, onMove }: MoveInput) {
  const { t } = useTranslation();
  const legalActions = actions.filter(({ name }) =>
    isCompleteMove(view.legalMoves, [ACTION_CODES[name]])
  );
  if (legalActions.length === 0) return null;
  return (
    <View style={styles.row}>
      {legalActions.map(({ name, icon, variant }) => (
        <Button
          key={name}
          label={t(`boards.actions.${name}`)}
          icon={icon}
          variant={variant}
          disabled={disabled}
          onPress={() => onMove([ACTION_CODES[name]])}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
