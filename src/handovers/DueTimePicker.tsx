import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { Chip } from '../components/Chip';
import { useCloseSheet } from '../components/Sheet';
import { useCurrentTime } from '../components/useCurrentTime';
import { formatTime } from '../i18n/dateFormats';
import { spacing } from '../theme';
import { DayStrip } from './DayStrip';
import {
  formatDueTime,
  getDefaultDueTime,
  MINUTE_STEP,
  setTimeOfDay,
  validateDueTime,
} from './dueTime';
import { TimeStepper } from './TimeStepper';

const PRESET_HOURS = [8, 12, 17, 20];

interface DueTimePickerProps {
  /** An ISO time, or '' for none. */
  value: string;
  onChange: (value: string) => void;
}

/** The content of the due time sheet. It needs no typing and no precise dragging. */
export function DueTimePicker({ value, onChange }: DueTimePickerProps) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const now = new Date(useCurrentTime());
  const [dueTime, setDueTime] = useState(value ? new Date(value) : getDefaultDueTime(now));
  const hour = dueTime.getHours();
  const minute = dueTime.getMinutes();
  const error = validateDueTime(dueTime.toISOString(), now.getTime(), t);

  return (
    <>
      <DayStrip
        today={now}
        selectedDay={dueTime}
        onSelect={day => setDueTime(setTimeOfDay(day, hour, minute))}
      />
      <View style={styles.controls}>
        <View role="radiogroup" aria-label={t('handovers.due.time')} style={styles.presets}>
          {PRESET_HOURS.map(presetHour => {
            const preset = setTimeOfDay(dueTime, presetHour, 0);
            return (
              <Chip
                key={presetHour}
                label={formatTime(preset)}
                isSelected={hour === presetHour && minute === 0}
                onPress={() => setDueTime(preset)}
                style={styles.preset}
              />
            );
          })}
        </View>
        <TimeStepper
          unit="hour"
          value={hour}
          onStep={direction => setDueTime(setTimeOfDay(dueTime, hour + direction, minute))}
        />
        <TimeStepper
          unit="minute"
          value={minute}
          onStep={direction =>
            setDueTime(setTimeOfDay(dueTime, hour, minute + direction * MINUTE_STEP))
          }
        />
        {/* The error replaces the label, so that no button moves between two taps. */}
        <Button
          label={error ?? t('handovers.due.set', { time: formatDueTime(dueTime, now, t) })}
          disabled={Boolean(error)}
          onPress={() => closeSheet(() => onChange(dueTime.toISOString()))}
        />
        {value ? (
          <Button
            variant="text"
            label={t('handovers.due.remove')}
            onPress={() => closeSheet(() => onChange(''))}
          />
        ) : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  presets: { flexDirection: 'row', gap: spacing.sm },
  preset: { flex: 1 },
});
