/** A boarding pass as a ticket: the route above the perforation, and what the gate needs below it. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { LocalDateTime } from '@/api/generated';
import { zAirportCode } from '@/api/generated/zod.gen';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { MissingPhoto } from '@/components/MissingPhoto';
import { ScalePressable } from '@/components/ScalePressable';
import { useHasLargeText } from '@/components/useHasLargeText';
import { getDraftText } from '@/domain/fields/drafts';
import { getNightCount, hasTime } from '@/domain/fields/eventTimes';
import { AIRPORT_FIELD_IDS } from '@/domain/fields/flight';
import { toLocalDate } from '@/domain/localTime';
import { formatShortDate } from '@/i18n/dayText';
import { formatDate, formatTime } from '@/i18n/formatters';
import { useStackNavigation } from '@/navigation/routes';
import { useClock } from '@/state/useClock';
import { iconSizes, radii, spacing } from '@/theme/metrics';
import type { TextVariant } from '@/theme/typography';
import { createThemedStyles } from '@/theme/useColors';
import { useCaptureId, useCard, useCardTone, useIsPhotoMissing } from '../card/CardContext';
import { MissingTimeZoneNotice } from '../card/CardNotice';
import { Connector, DashedLine } from './Connector';
import { PanelField } from './PanelField';
import { Subject, TintedPanel } from './SubjectPanel';

const NOTCH_SIZE = 26;
const THUMBNAIL_SIZE = { width: 56, height: 72 };
const MIN_LARGE_CODE_SCREEN_WIDTH = 390;
const MAX_LARGE_VALUE_LENGTH = 5;

/** Both codes have one size. The largest does not fit with a wide letter, as in WAW. */
function useCodeVariant(): TextVariant {
  const { width, fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const hasWideLetter = useCard((capture) =>
    AIRPORT_FIELD_IDS.some((fieldId) => /[MW]/i.test(getDraftText(capture, { fieldId }))),
  );
  if (hasWideLetter && hasLargeText) return 'screenTitle';
  return hasWideLetter || width / fontScale < MIN_LARGE_CODE_SCREEN_WIDTH ? 'total' : 'airportCode';
}

function AirportField({ fieldId }: { fieldId: 'origin' | 'destination' }): ReactNode {
  const align = fieldId === 'origin' ? 'left' : 'right';
  const codeVariant = useCodeVariant();
  return (
    <PanelField
      fieldId={fieldId}
      align={align}
      renderValue={(airport) =>
        zAirportCode.safeParse(airport).success ? (
          <AppText variant={codeVariant} numberOfLines={1} adjustsFontSizeToFit>
            {airport}
          </AppText>
        ) : (
          <AppText variant="section" align={align}>
            {airport}
          </AppText>
        )
      }
    />
  );
}

function DepartureDay({ start }: { start: LocalDateTime }): ReactNode {
  const today = useClock(toLocalDate);
  return <AppText variant="bodyStrong">{formatShortDate(start, today)}</AppText>;
}

function FlightTimes(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = useCardTone();
  const isSingleDay = useCard(getNightCount) === 0;

  function formatArrival(end: LocalDateTime): string {
    return isSingleDay ? formatTime(end) : `${formatDate(end, 'd MMM')}, ${formatTime(end)}`;
  }

  return (
    <View style={styles.row}>
      <PanelField
        fieldId="start"
        renderValue={(start) => (
          <AppText variant="chip" color={tone}>
            {t('result.panel.departsAt', { time: formatTime(start) })}
          </AppText>
        )}
      />
      <PanelField
        fieldId="end"
        align="right"
        renderValue={(end) => (
          <AppText variant="chip" color={tone} align="right">
            {t('result.panel.arrivesAt', { time: formatArrival(end) })}
          </AppText>
        )}
      />
    </View>
  );
}

function Route(): ReactNode {
  const styles = useStyles();
  const tone = useCardTone();
  const hasDepartureTime = useCard((capture) => hasTime(capture, 'start'));
  return (
    <View>
      <View style={[styles.row, styles.wrappingRow]}>
        <PanelField
          fieldId="flightNumber"
          renderValue={(flightNumber) => (
            <AppText variant="bodyStrong" color={tone}>
              {flightNumber}
            </AppText>
          )}
        />
        <PanelField
          fieldId="start"
          align="right"
          renderValue={(start) => <DepartureDay start={start} />}
        />
      </View>
      <View style={styles.airports}>
        <AirportField fieldId="origin" />
        <Connector>
          <View style={styles.airplane}>
            <Icon name="airplane" size={iconSizes.large} color={tone} strokeWidth={1} isFilled />
          </View>
        </Connector>
        <AirportField fieldId="destination" />
      </View>
      <View style={styles.row}>
        <PanelField
          fieldId="originCity"
          renderValue={(city) => <AppText variant="section">{city}</AppText>}
        />
        <PanelField
          fieldId="destinationCity"
          align="right"
          renderValue={(city) => (
            <AppText variant="section" align="right">
              {city}
            </AppText>
          )}
        />
      </View>
      {hasDepartureTime && <FlightTimes />}
    </View>
  );
}

function Perforation(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.perforation}>
      <View style={styles.notch} />
      <DashedLine pattern="dashes" color="background" />
      <View style={styles.notch} />
    </View>
  );
}

function renderLargeValue(value: string): ReactNode {
  return (
    <AppText variant={value.length <= MAX_LARGE_VALUE_LENGTH ? 'screenTitle' : 'section'}>
      {value}
    </AppText>
  );
}

/** Opens the photo, because a barcode that is drawn from recognized values may not scan. */
function ShowAtGateButton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const captureId = useCaptureId();
  const tone = useCardTone();
  return (
    <ScalePressable
      aria-label={t('result.panel.showAtGate')}
      onPress={() => navigation.navigate('Photo', { captureId })}
      style={styles.gateButton}
    >
      <Icon name="expand" size={iconSizes.tab} color={tone} />
      <View style={styles.gateButtonTexts}>
        <AppText variant="bodyStrong">{t('result.panel.showAtGate')}</AppText>
        <AppText variant="caption" color="textTertiary">
          {t('result.panel.showAtGateHint')}
        </AppText>
      </View>
    </ScalePressable>
  );
}

export function TicketPanel(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = useCardTone();
  const isPhotoMissing = useIsPhotoMissing();
  const hasLargeText = useHasLargeText();
  return (
    <TintedPanel>
      <Route />
      <MissingTimeZoneNotice />
      <Perforation />
      <View style={[styles.row, styles.wrappingRow]}>
        <PanelField
          fieldId="boardingTime"
          overline={t('result.panel.boards')}
          renderValue={(time) => renderLargeValue(formatTime(time))}
        />
        <PanelField
          fieldId="gate"
          align="center"
          overline={t('fields.gate.label')}
          renderValue={renderLargeValue}
        />
        <PanelField
          fieldId="seat"
          align="right"
          overline={t('fields.seat.label')}
          renderValue={renderLargeValue}
        />
      </View>
      <View style={styles.photoRow}>
        {isPhotoMissing ? (
          <MissingPhoto color={tone} />
        ) : (
          <>
            <ShowAtGateButton />
            {!hasLargeText && (
              <View style={THUMBNAIL_SIZE}>
                <Subject tilt="5deg" />
              </View>
            )}
          </>
        )}
      </View>
    </TintedPanel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  wrappingRow: { flexWrap: 'wrap' },
  airports: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.md },
  airplane: { transform: [{ rotate: '90deg' }] },
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: -spacing.xl - NOTCH_SIZE / 2,
    marginVertical: -spacing.xs,
  },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  photoRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  gateButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: THUMBNAIL_SIZE.height,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surface,
  },
  gateButtonTexts: { flex: 1 },
}));
