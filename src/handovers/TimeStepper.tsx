import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { createThemedStyles, radii } from '../theme';

interface TimeStepperProps {
  unit: 'hour' | 'minute';
  value: number;
  onStep: (direction: 1 | -1) => void;
}

/** One part of a time, between two buttons that are large enough for gloves. */
export function TimeStepper({ unit, value, onStep }: TimeStepperProps) {
  const styles = useStyles();
  const { t } = useTranslation();

  function renderButton(direction: 1 | -1) {
    return (
      <Pressable
        role="button"
        aria-label={t(`handovers.due.${unit}.${direction > 0 ? 'later' : 'earlier'}`)}
        onPress={() => onStep(direction)}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Icon icon={direction > 0 ? Plus : Minus} color="accent" size={28} />
      </Pressable>
    );
  }

  return (
    <View style={styles.stepper}>
      {renderButton(-1)}
      <View style={styles.value}>
        <Text variant="title">{String(value).padStart(2, '0')}</Text>
        <Text variant="caption" color="textMuted">
          {t(`handovers.due.${unit}.label`)}
        </Text>
      </View>
      {renderButton(1)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  button: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  pressed: { backgroundColor: colors.pressed },
  value: { flex: 1, alignItems: 'center' },
}));
