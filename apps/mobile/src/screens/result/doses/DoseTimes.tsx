import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ErrorText } from '@/components/ErrorText';
import { Icon } from '@/components/Icon';
import { InputBox } from '@/components/InputBox';
import { Pill } from '@/components/Pill';
import { ScalePressable } from '@/components/ScalePressable';
import { hasRepeatedTime } from '@/domain/doses/doseDraft';
import { formatTime } from '@/i18n/formatters';
import { useServices } from '@/services/ServicesContext';
import { iconSizes, radii, shadows, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { useCardTone } from '../card/CardContext';
import { EditorButtons } from '../editor/EditorPanel';

const NIGHT = { name: 'night', icon: 'halfMoon', start: '21:00' } as const;
/** The latest first. */
const DAY_PARTS = [
  NIGHT,
  { name: 'evening', icon: 'seaAndSun', start: '17:00' },
  { name: 'afternoon', icon: 'sunLight', start: '12:00' },
  { name: 'morning', icon: 'seaAndSun', start: '05:00' },
] as const;

/** An added dose starts at the first of these that is free. */
const NEW_DOSE_TIMES = ['08:00', '20:00', '14:00', '22:00', '11:00', '17:00'];
/** The picker edits a date and a time, and shows only the time. */
const PICKER_DATE = '2000-01-01';

type TimeTileProps = { time: string; isWide: boolean; isOpen: boolean; onPress: () => void };

function TimeTile({ time, isWide, isOpen, onPress }: TimeTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, icon } = DAY_PARTS.find(({ start }) => time >= start) ?? NIGHT;
  return (
    <ScalePressable
      aria-expanded={isOpen}
      onPress={onPress}
      style={[styles.tile, isWide && styles.wideTile, isOpen && styles.openTile]}
    >
      <View style={styles.tileLabel}>
        <Icon name={icon} size={iconSizes.small} color={useCardTone()} />
        <AppText variant="caption" color="textTertiary">
          {t(`doses.dayParts.${name}`)}
        </AppText>
      </View>
      <View style={styles.tileValue}>
        <AppText variant="section">{time}</AppText>
        <Icon
          name={isOpen ? 'navArrowUp' : 'navArrowDown'}
          size={iconSizes.small}
          color="textSecondary"
        />
      </View>
    </ScalePressable>
  );
}

type DoseTimesProps = { times: string[]; onChange: (times: string[]) => void };

/** A tile for each dose of the day. Pressing one opens its picker, with Add and Remove. */
export function DoseTimes({ times, onChange }: DoseTimesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { DatePicker } = useServices();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const openTime = openIndex === null ? undefined : times[openIndex];
  const freeTime = NEW_DOSE_TIMES.find((time) => !times.includes(time));

  function addTime(time: string): void {
    onChange([...times, time]);
    setOpenIndex(times.length);
  }

  function changeOpenTime(newTime: string): void {
    onChange(times.map((time, index) => (index === openIndex ? newTime : time)));
  }

  function removeOpenTime(): void {
    onChange(times.filter((_time, index) => index !== openIndex));
    setOpenIndex(null);
  }

  const addButton = freeTime && (
    <Pill icon="plus" label={t('doses.addTime')} onPress={() => addTime(freeTime)} />
  );
  if (times.length === 0) return addButton;
  return (
    <View style={styles.container}>
      <View style={styles.tiles}>
        {times.map((time, index) => (
          <TimeTile
            key={index}
            time={time}
            // Two rows of two, instead of a row of three and a single tile.
            isWide={times.length === 4}
            isOpen={index === openIndex}
            onPress={() => setOpenIndex(index === openIndex ? null : index)}
          />
        ))}
      </View>
      <ErrorText message={hasRepeatedTime(times) ? t('doses.repeatedTime') : undefined} />
      {openTime && (
        <>
          <InputBox label={t('doses.time')} isFocused>
            <DatePicker
              key={openIndex}
              label={t('doses.time')}
              mode="time"
              value={`${PICKER_DATE}T${openTime}:00`}
              onChange={(value) => changeOpenTime(formatTime(value))}
            />
          </InputBox>
          <EditorButtons>
            {addButton}
            <Pill icon="trash" label={t('result.editor.remove')} onPress={removeOpenTime} />
          </EditorButtons>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '31%',
    gap: spacing.xs,
    padding: spacing.md - 2,
    borderRadius: radii.toast,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  wideTile: { minWidth: '45%' },
  openTile: { borderColor: colors.primaryFill },
  tileLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  tileValue: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
