import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Siren from 'lucide-react-native/icons/siren';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecordType } from '../api/types';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { sizes, type ColorName } from '../theme';

const APPEARANCES: Record<RecordType, { icon: LucideIcon; color: ColorName }> = {
  handover: { icon: ArrowLeftRight, color: 'accent' },
  approval: { icon: Stamp, color: 'accent' },
  important: { icon: Siren, color: 'warning' },
  checklist: { icon: ListChecks, color: 'accent' },
};

interface CardHeaderProps {
  type: RecordType;
  /** A badge or a time. */
  children?: ReactNode;
}

export function CardHeader({ type, children }: CardHeaderProps) {
  const { t } = useTranslation();
  const { icon, color } = APPEARANCES[type];
  return (
    <View style={styles.header}>
      <Icon icon={icon} color={color} size={sizes.smallIcon} />
      <Text variant="caption" weight="bold" color={color} style={styles.label}>
        {t(`cards.types.${type}`)}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  label: { flexGrow: 1, textTransform: 'uppercase' },
});
