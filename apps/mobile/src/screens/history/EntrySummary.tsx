import { differenceInHours } from 'date-fns/differenceInHours';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { CaptureThumbnail } from '@/components/CaptureThumbnail';
import { CompletedActionTag } from '@/components/CompletedActionTag';
import { Icon } from '@/components/Icon';
import { Tag, type TagProps } from '@/components/Tag';
import { TintView } from '@/components/TintView';
import { useHasLargeText } from '@/components/useHasLargeText';
import { type CaptureState, isFlagged } from '@/domain/captureState';
import {
  type CaptureEntry,
  findMainCompletedAction,
  getPipelineState,
  type HistoryEntry,
  type NoteEntry,
  type PipelineState,
} from '@/domain/history';
import { toLocalDateTime } from '@/domain/localTime';
import { listPlainLines } from '@/domain/markdown';
import { formatTime } from '@/i18n/formatters';
import { formatKeyValue } from '@/i18n/historyText';
import { useClock } from '@/state/useClock';
import { iconSizes, radii, sizes, spacing } from '@/theme/metrics';
import { KeyValueText } from './KeyValueText';

const PIPELINE_TAGS: Record<PipelineState, Omit<TagProps, 'label'>> = {
  checking: { variant: 'neutral', icon: 'smartphoneDevice' },
  undecided: { variant: 'warning', icon: 'shieldAlert' },
  queued: { variant: 'neutral', icon: 'clock' },
  connection: { variant: 'warning', icon: 'wifiOff' },
  unreachable: { variant: 'warning', icon: 'warningCircle' },
  busy: { variant: 'warning', icon: 'clock' },
  cancelled: { variant: 'neutral', icon: 'xmark' },
  quota: { variant: 'warning', icon: 'hourglass' },
  extracting: { variant: 'neutral', icon: 'refreshDouble' },
  failed: { variant: 'error', icon: 'warningCircle' },
  blockedSensitive: { variant: 'neutral', icon: 'lock' },
  blockedAfterUpload: { variant: 'warning', icon: 'shieldAlert' },
};

function EntryTexts({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.texts}>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

function DetailLine({ parts }: { parts: string[] }): ReactNode {
  return (
    <AppText variant="meta" color="textTertiary" numberOfLines={2}>
      {parts.join(' · ')}
    </AppText>
  );
}

function ExpiryLine({ expiresAt }: { expiresAt: Date }): ReactNode {
  const { t } = useTranslation();
  const hourCount = useClock((now) =>
    differenceInHours(expiresAt, now, { roundingMethod: 'round' }),
  );
  return <DetailLine parts={[t('history.expiry', { count: Math.max(1, hourCount) })]} />;
}

function Chevron(): ReactNode {
  return <Icon name="navArrowRight" color="textSecondary" />;
}

function formatEntryTime({ createdAt }: HistoryEntry): string {
  return formatTime(toLocalDateTime(createdAt));
}

function StatusTag({ capture }: { capture: CaptureEntry }): ReactNode {
  const { t } = useTranslation();
  if (capture.isToDo) return <Tag variant="outline" label={t('history.toDo')} />;
  const action = findMainCompletedAction(capture);
  if (!action) return null;
  const effect = capture.completedActions[action]?.effect;
  return <CompletedActionTag label={t(`history.outcomes.${action}`)} effect={effect} />;
}

function CardSummary({ capture, today }: { capture: CaptureEntry; today: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const kindName = t(`kinds.${capture.kind}.name`);
  const title = capture.title || kindName;
  const [mainValue, secondValue] = capture.keyValues;
  // The detail line has no room for the mark of an uncertain value.
  const detail =
    secondValue && !secondValue.isUncertain
      ? formatKeyValue(secondValue, today)
      : formatEntryTime(capture);
  const detailLine = <DetailLine parts={[kindName, detail]} />;

  if (hasLargeText) {
    return (
      <EntryTexts title={title}>
        {mainValue && <KeyValueText value={mainValue} today={today} />}
        {detailLine}
        <View style={styles.tagLine}>
          <StatusTag capture={capture} />
        </View>
      </EntryTexts>
    );
  }
  if (!mainValue) {
    const hasStatus = capture.isToDo || findMainCompletedAction(capture) !== null;
    return (
      <>
        <EntryTexts title={title}>{detailLine}</EntryTexts>
        {hasStatus ? <StatusTag capture={capture} /> : <Chevron />}
      </>
    );
  }
  return (
    <View style={styles.texts}>
      <View style={styles.line}>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <View style={mainValue.type === 'company' && styles.company}>
          <KeyValueText value={mainValue} today={today} />
        </View>
      </View>
      <View style={styles.line}>
        {detailLine}
        <StatusTag capture={capture} />
      </View>
    </View>
  );
}

type PipelineSummaryProps = { state: CaptureState; pipelineState: PipelineState };

function PipelineSummary({ state, pipelineState }: PipelineSummaryProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`history.pipelineStates.${pipelineState}`);
  return (
    <>
      <EntryTexts title={t(`history.${isFlagged(state) ? 'blockedCapture' : 'newCapture'}`)}>
        <View style={styles.tagLine}>
          <Tag {...PIPELINE_TAGS[pipelineState]} label={label} />
        </View>
        {isFlagged(state) && <ExpiryLine expiresAt={state.expiresAt} />}
      </EntryTexts>
      <Chevron />
    </>
  );
}

function NoteSummary({ note }: { note: NoteEntry }): ReactNode {
  const { t } = useTranslation();
  // A note from a Wi-Fi card holds the password, which a list must not expose.
  const previewLines = listPlainLines(note.excerpt).filter(
    (line) => !line.startsWith(`${t('fields.password.label')}:`),
  );
  return (
    <>
      <TintView tone="amber" style={styles.noteTile}>
        <Icon name="notes" size={iconSizes.large} color="amber" />
      </TintView>
      <EntryTexts title={note.title || t('notes.untitled')}>
        <DetailLine parts={[t('notes.note'), formatEntryTime(note), ...previewLines]} />
      </EntryTexts>
      <Chevron />
    </>
  );
}

/** The content of a History row. */
export function EntrySummary({
  entry,
  today,
}: {
  entry: HistoryEntry;
  today: LocalDate;
}): ReactNode {
  if (entry.type === 'note') return <NoteSummary note={entry} />;
  const pipelineState = getPipelineState(entry.state);
  return (
    <>
      <CaptureThumbnail capture={entry} size={sizes.historyThumbnail} />
      {pipelineState ? (
        <PipelineSummary state={entry.state} pipelineState={pipelineState} />
      ) : (
        <CardSummary capture={entry} today={today} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing.xs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flex: 1 },
  company: { maxWidth: '42%' },
  tagLine: { alignItems: 'flex-start' },
  noteTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.historyThumbnail,
    height: sizes.historyThumbnail,
    borderRadius: radii.thumbnail,
  },
});
