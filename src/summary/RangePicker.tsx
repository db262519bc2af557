import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { SummaryRange } from '../api/types';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { createThemedStyles, opacities, radii, sizes, spacing } from '../theme';

const RANGES: SummaryRange[] = ['since_read', 'last_100', 'last_300', 'last_500'];

interface RangePickerProps {
  value: SummaryRange;
  unreadCount: number;
  disabled: boolean;
  onChange: (range: SummaryRange) => void;
}

export function RangePicker({ value, unreadCount, disabled, onChange }: RangePickerProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const unreadLabel =
    unreadCount > 0 ? t('summary.unreadCount', { count: unreadCount }) : t('summary.nothingUnread');

  function renderOption(range: SummaryRange) {
    const title = t(`summary.ranges.${range}`);
    const subtitle = range === 'since_read' ? unreadLabel : t('summary.messages');
    const isSelected = range === value;
    const isEmpty = range === 'since_read' && unreadCount === 0;
    return (
      <Pressable
        key={range}
        role="radio"
        aria-label={`${title}, ${subtitle}`}
        aria-checked={isSelected}
        disabled={disabled || isEmpty}
        onPress={() => onChange(range)}
        style={({ pressed }) => [
          styles.option,
          isSelected && styles.selected,
          isEmpty && styles.empty,
          pressed && styles.pressed,
        ]}
      >
        <Text variant="secondary" weight="semiBold" color={isEmpty ? 'textMuted' : 'text'}>
          {title}
        </Text>
        <View style={styles.subtitleRow}>
          <Text variant="caption" color={isSelected ? 'text' : 'textMuted'} style={styles.subtitle}>
            {subtitle}
          </Text>
          {isSelected && <Icon icon={CircleCheck} color="accent" size={sizes.smallIcon} />}
        </View>
      </Pressable>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('summary.rangeLabel')} style={styles.grid}>
      {RANGES.map(renderOption)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexBasis: '40%',
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  empty: { borderStyle: 'dashed', backgroundColor: colors.background },
  pressed: { opacity: opacities.pressed },
  subtitleRow: { flexDirection: 'row', alignItems: 'center' },
  subtitle: { flex: 1 },
}));
