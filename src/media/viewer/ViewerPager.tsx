import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

interface ViewerPagerProps {
  index: number;
  itemCount: number;
  onIndexChange: (index: number) => void;
}

/** The position and the buttons that replace a swipe, for gloves and screen readers. */
export function ViewerPager({ index, itemCount, onIndexChange }: ViewerPagerProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.pager}>
      <IconButton
        variant="soft"
        icon={ChevronLeft}
        label={t('media.viewer.previous')}
        disabled={index === 0}
        onPress={() => onIndexChange(index - 1)}
      />
      <Text weight="medium" aria-live="polite">
        {t('media.position', { position: index + 1, total: itemCount })}
      </Text>
      <IconButton
        variant="soft"
        icon={ChevronRight}
        label={t('media.viewer.next')}
        disabled={index === itemCount - 1}
        onPress={() => onIndexChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
