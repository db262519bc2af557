import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { GameVariant } from '../api/types';
import { Text } from '../components/Text';
import { spacing } from '../theme';
import { getRulesText } from './boards/gameTexts';
import type { GameName } from './view';

interface GameRulesProps {
  game: GameName;
  variant?: GameVariant;
  style?: StyleProp<ViewStyle>;
}

/** The goal of a game, then the rest of its rules. */
export function GameRules({ game, variant, style }: GameRulesProps) {
  const { t } = useTranslation();
  const [goal, ...rules] = getRulesText(game, variant, t).split('\n');
  return (
    <View style={[styles.rules, style]}>
      <Text weight="medium">{goal}</Text>
      {rules.map(rule => (
        <Text key={rule} color="textMuted">
          {rule}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ rules: { gap: spacing.md } });
