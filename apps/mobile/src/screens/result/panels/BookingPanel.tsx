import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { LocalDateTime } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useHasLargeText } from '@/components/useHasLargeText';
import { useIsShortScreen } from '@/components/useIsShortScreen';
import { getBookingType } from '@/domain/fields/booking';
import { isSwitchOn } from '@/domain/fields/drafts';
import { getDurationMinutes, getNightCount } from '@/domain/fields/eventTimes';
import { isSameYear, toLocalDate } from '@/domain/localTime';
import { formatDate, formatTime } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';
import { useClock } from '@/state/useClock';
import { spacing } from '@/theme/metrics';
import { useCard, useCardTone } from '../card/CardContext';
import { useFieldName } from '../fields/useFieldDisplay';
import { AddPageButton } from '../pages/AddPageButton';
import { Connector } from './Connector';
import { PanelBadge } from './PanelBadge';
import { PanelField } from './PanelField';
import { PanelColumn, Subject, SubjectPanel, TintedPanel } from './SubjectPanel';

const SUBJECT_HEIGHT = { regular: 140, shortScreen: 84 };
/** The screen widths from which these fit between two wide dates such as "28 May". */
const MIN_SCREEN_WIDTH = { badge: 340, badgeIcon: 390 };

type IntervalType = 'stay' | 'journey';
type Endpoint = { type: IntervalType; fieldId: 'start' | 'end' };

function useIsAllDay(): boolean {
  return useCard((capture) => isSwitchOn(capture, 'allDay')) ?? false;
}

function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [
    hours > 0 && i18n.t('result.panel.hours', { hours }),
    minutes > 0 && i18n.t('result.panel.minutes', { minutes }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** A stay leads with the day, and a journey with the time. */
function formatEndpoint(
  { type, fieldId }: Endpoint,
  value: LocalDateTime,
  isAllDay: boolean,
): { headline: string; detail: string } {
  const day = formatDate(value, 'd MMM');
  const time = formatTime(value);
  if (isAllDay) return { headline: day, detail: formatDate(value, 'EEEE') };
  if (type === 'journey') return { headline: time, detail: formatDate(value, 'EEE d MMM') };
  const weekday = formatDate(value, 'EEE');
  return { headline: day, detail: i18n.t(`result.panel.stayTimes.${fieldId}`, { weekday, time }) };
}

/** Shows the year of `date` unless it is the current year. */
function OtherYear({ date }: { date: LocalDateTime }): ReactNode {
  const tone = useCardTone();
  const today = useClock(toLocalDate);
  if (isSameYear(date, today)) return null;
  return (
    <AppText variant="metaStrong" color={tone}>
      {formatDate(date, 'yyyy')}
    </AppText>
  );
}

function EndpointField({ type, fieldId }: Endpoint): ReactNode {
  const { t } = useTranslation();
  const tone = useCardTone();
  const isAllDay = useIsAllDay();
  const fieldName = useFieldName({ fieldId });
  const isStart = fieldId === 'start';
  const align = isStart ? 'left' : 'right';

  function renderValue(value: LocalDateTime): ReactNode {
    const { headline, detail } = formatEndpoint({ type, fieldId }, value, isAllDay);
    return (
      <>
        <AppText variant="title" align={align}>
          {headline}
        </AppText>
        <AppText variant="metaStrong" color={tone} align={align}>
          {detail}
        </AppText>
        <OtherYear date={value} />
      </>
    );
  }

  const overline =
    type === 'stay' ? fieldName : t(`result.panel.${isStart ? 'departs' : 'arrives'}`);
  return (
    <PanelField fieldId={fieldId} align={align} overline={overline} renderValue={renderValue} />
  );
}

function IntervalLength({ type }: { type: IntervalType }): ReactNode {
  const { t } = useTranslation();
  const tone = useCardTone();
  const count = useCard(type === 'stay' ? getNightCount : getDurationMinutes);
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  if (count === null || count <= 0 || scaledWidth < MIN_SCREEN_WIDTH.badge) {
    return <Icon name="arrowRight" color={tone} />;
  }
  return type === 'stay' ? (
    <PanelBadge
      icon={scaledWidth >= MIN_SCREEN_WIDTH.badgeIcon ? 'halfMoon' : undefined}
      label={t('result.panel.nightCount', { count })}
    />
  ) : (
    <PanelBadge label={formatDuration(count)} />
  );
}

/** The photo above both ends of a stay or a journey, with its length between them. */
function IntervalPanel({ type }: { type: IntervalType }): ReactNode {
  const minHeight = SUBJECT_HEIGHT[useIsShortScreen() ? 'shortScreen' : 'regular'];
  const hasLargeText = useHasLargeText();
  return (
    <TintedPanel style={styles.intervalPanel}>
      <View style={[styles.photoRow, { minHeight }]}>
        <Subject tilt="-3deg" />
        <AddPageButton variant="tile" />
      </View>
      <View style={styles.endpoints}>
        {!hasLargeText && (
          <View style={styles.connector}>
            <Connector>
              <IntervalLength type={type} />
            </Connector>
          </View>
        )}
        <EndpointField type={type} fieldId="start" />
        <EndpointField type={type} fieldId="end" />
      </View>
    </TintedPanel>
  );
}

function EventPanel(): ReactNode {
  const { t } = useTranslation();
  const tone = useCardTone();
  const isAllDay = useIsAllDay();
  const isSingleDay = useCard(getNightCount) === 0;

  function renderStart(start: LocalDateTime): ReactNode {
    return (
      <>
        <AppText variant="overline" color={tone}>
          {formatDate(start, 'EEEE')}
        </AppText>
        <AppText variant="display">{formatDate(start, 'd MMM')}</AppText>
        <OtherYear date={start} />
        <View style={styles.startTime}>
          <PanelBadge
            icon="clock"
            label={isAllDay ? t('fields.allDay.label') : formatTime(start)}
          />
        </View>
      </>
    );
  }

  function renderEnd(end: LocalDateTime): ReactNode {
    const time = [
      (isAllDay || !isSingleDay) && formatDate(end, 'd MMM'),
      !isAllDay && formatTime(end),
    ]
      .filter(Boolean)
      .join(', ');
    return (
      <AppText variant="chip" color={tone}>
        {t('result.panel.until', { time })}
      </AppText>
    );
  }

  return (
    <SubjectPanel>
      <PanelColumn>
        <PanelField fieldId="start" renderValue={renderStart} />
        <PanelField fieldId="end" renderValue={renderEnd} />
      </PanelColumn>
    </SubjectPanel>
  );
}

export function BookingPanel(): ReactNode {
  const type = useCard(getBookingType);
  return type === 'stay' || type === 'journey' ? <IntervalPanel type={type} /> : <EventPanel />;
}

const styles = StyleSheet.create({
  intervalPanel: { gap: spacing.gutter },
  photoRow: { flexDirection: 'row', gap: spacing.md },
  endpoints: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  // It lies between the headlines, so that the longer details below them can use the full width.
  connector: {
    position: 'absolute',
    top: spacing.lg,
    left: '33%',
    right: '33%',
    minHeight: spacing.xxl,
  },
  startTime: { marginVertical: spacing.sm },
});
