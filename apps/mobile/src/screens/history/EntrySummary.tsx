import { differenceInHours } from 'date-fns/differenceInHours';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CaptureThumbnail } from '@/components/CaptureThumbnail';
import { Icon } from '@/components/Icon';
import { Tag, type TagProps } from '@/components/Tag';
import { isFlagged } from '@/domain/captureState';
import type { CardAction, CompletedAction } from '@/domain/completedAction';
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
import { useClock } from '@/state/useClock';
import { radii } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

const THUMBNAIL_SIZE = 62;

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
    <View style={useStyles().texts}>
      <AppText variant="bodyStrong" numberOfLines={1}>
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

type OutcomeTagProps = { action: CardAction; record: CompletedAction | undefined };

function OutcomeTag({ action, record }: OutcomeTagProps): ReactNode {
  const { t } = useTranslation();
  if (record?.effect === 'partlyTranslated') {
    return <Tag variant="warning" label={t('actions.effects.partlyTranslated')} />;
  }
  return <Tag variant="success" icon="check" label={t(`history.outcomes.${action}`)} />;
}

function CaptureSummary({ capture }: { capture: CaptureEntry }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const state = getPipelineState(capture.state);
  const action = findMainCompletedAction(capture);
  const kindName = t(`kinds.${capture.kind}.name`);
  return (
    <>
      <CaptureThumbnail capture={capture} size={THUMBNAIL_SIZE} />
      {state ? (
        <EntryTexts
          title={t(`history.${isFlagged(capture.state) ? 'blockedCapture' : 'newCapture'}`)}
        >
          <View style={styles.tagLine}>
            <Tag {...PIPELINE_TAGS[state]} label={t(`history.pipelineStates.${state}`)} />
          </View>
          {isFlagged(capture.state) && <ExpiryLine expiresAt={capture.state.expiresAt} />}
        </EntryTexts>
      ) : (
        <EntryTexts title={capture.title || kindName}>
          <DetailLine parts={[kindName, formatEntryTime(capture)]} />
        </EntryTexts>
      )}
      {action ? (
        <OutcomeTag action={action} record={capture.completedActions[action]} />
      ) : (
        <Chevron />
      )}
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
      <View style={useStyles().noteTile}>
        <Icon name="notes" size={26} color="amber" />
      </View>
      <EntryTexts title={note.title || t('notes.untitled')}>
        <DetailLine parts={[t('notes.note'), formatEntryTime(note), ...previewLines]} />
      </EntryTexts>
      <Chevron />
    </>
  );
}

/** The content of a History row. */
export function EntrySummary({ entry }: { entry: HistoryEntry }): ReactNode {
  return entry.type === 'capture' ? (
    <CaptureSummary capture={entry} />
  ) : (
    <NoteSummary note={entry} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  texts: { flex: 1, gap: 3 },
  tagLine: { alignItems: 'flex-start' },
  noteTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.tones.amber.tint,
  },
}));
