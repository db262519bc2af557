import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Chip } from '../components/Chip';
import { formatDayAndMonth, formatWeekday, isSameDay } from '../i18n/dateFormats';
import { spacing } from '../theme';
import { addDays } from './dueTime';

const DAY_COUNT = 366;
const CHIP_WIDTH = 84;
const ITEM_WIDTH = CHIP_WIDTH + spacing.sm;

interface DayStripProps {
  today: Date;
  selectedDay: Date;
  onSelect: (day: Date) => void;
}

/** The days of the coming year, in one row that opens at `selectedDay`. */
export function DayStrip({ today, selectedDay, onSelect }: DayStripProps) {
  const { t } = useTranslation();
  const days = Array.from({ length: DAY_COUNT }, (_, index) => addDays(today, index));
  const selectedIndex = days.findIndex(day => isSameDay(day, selectedDay));
  const [initialIndex] = useState(Math.max(0, selectedIndex - 1));
  const relativeNames = [t('dates.today'), t('dates.tomorrow')];
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={t('handovers.due.day')}
      data={days}
      showsHorizontalScrollIndicator={false}
      initialScrollIndex={initialIndex}
      windowSize={5}
      keyExtractor={day => day.toDateString()}
      getItemLayout={(_days, index) => ({ index, length: ITEM_WIDTH, offset: ITEM_WIDTH * index })}
      contentContainerStyle={styles.content}
      renderItem={({ item: day, index }) => (
        <Chip
          overline={relativeNames[index] ?? formatWeekday(day, t)}
          label={formatDayAndMonth(day, t)}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(day)}
          style={styles.chip}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingLeft: spacing.lg },
  chip: { width: CHIP_WIDTH, minHeight: 64, marginRight: spacing.sm },
});
