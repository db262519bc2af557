import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useSetStatus } from '../account/useAccountMutations';
import type { UserStatus } from '../api/types';
import { statusColors } from '../components/AvatarStatusDot';
import { Text } from '../components/Text';
import { useErrorToast } from '../components/useErrorToast';
import { useNativeModules } from '../native/NativeModulesContext';
import { useCurrentUser, usePickedStatus } from '../state/useSession';
import { createThemedStyles, opacities, radii, sizes, spacing, useTheme } from '../theme';

/** The rows of a 2 by 2 grid. */
const STATUS_PAIRS: [UserStatus, UserStatus][] = [
  ['available', 'busy'],
  ['meeting', 'on_call'],
];

export function StatusPicker() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { haptics } = useNativeModules();
  const showError = useErrorToast();
  const savedStatus = usePickedStatus();
  const isOverridden = useCurrentUser().status !== savedStatus;
  const { mutate, isPending, variables } = useSetStatus();
  const selectedStatus = isPending ? variables : savedStatus;

  function selectStatus(status: UserStatus) {
    haptics.trigger('selection');
    mutate(status, { onError: showError });
  }

  function renderOption(status: UserStatus) {
    const isSelected = status === selectedStatus;
    return (
      <Pressable
        key={status}
        role="radio"
        aria-label={t(`status.options.${status}`)}
        aria-checked={isSelected}
        onPress={() => selectStatus(status)}
        style={({ pressed }) => [
          styles.option,
          isSelected && styles.selected,
          pressed && styles.pressed,
        ]}
      >
        <View style={[styles.dot, { backgroundColor: colors[statusColors[status]] }]} />
        <Text variant="secondary" weight="medium" style={styles.label}>
          {t(`status.options.${status}`)}
        </Text>
      </Pressable>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('status.label')} style={styles.picker}>
      {STATUS_PAIRS.map(pair => (
        <View key={pair[0]} style={styles.pair}>
          {pair.map(renderOption)}
        </View>
      ))}
      {isOverridden && (
        <Text variant="secondary" color="textMuted">
          {t('calls.hints.status')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { gap: spacing.sm },
  pair: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
  selected: {
    paddingHorizontal: spacing.md - 1,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentSoft,
  },
  label: { flexShrink: 1 },
  pressed: { opacity: opacities.pressed },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
}));
