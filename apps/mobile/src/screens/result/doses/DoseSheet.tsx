import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card, DividedList } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { TintView } from '@/components/TintView';
import type { Capture } from '@/domain/capture';
import {
  areDirectionsFlagged,
  confirmDoseSchedule,
  createDoseDraft,
  type DoseDraft,
  hasRepeatedTime,
  suggestDoses,
  toDoseSchedule,
} from '@/domain/doses/doseDraft';
import { listRemainingSeries } from '@/domain/doses/doseSchedule';
import { getCardFields } from '@/domain/fields/cardValues';
import { useCurrentMinute } from '@/state/useClock';
import { iconSizes, radii, spacing } from '@/theme/metrics';
import { getEntryTitle } from '@/workflows/actions/cardText';
import { type ReviewProps, ReviewSheet } from '../actions/ReviewSheet';
import { useCard, useCardEditor, useCardTone } from '../card/CardContext';
import { DayCountRow, FirstDoseRow } from './CourseRows';
import { DoseTimes } from './DoseTimes';

function formatMedicineName(capture: Capture): string {
  return [getEntryTitle(capture), getCardFields(capture).strength].filter(Boolean).join(' ');
}

function getNoticeName(capture: Capture): 'suggested' | 'flagged' | 'unclear' {
  if (areDirectionsFlagged(capture)) return 'flagged';
  return suggestDoses(capture) ? 'suggested' : 'unclear';
}

function LabelQuotation({ directions }: { directions: string }): ReactNode {
  const { t } = useTranslation();
  const tone = useCardTone();
  const medicine = useCard(formatMedicineName) ?? '';
  return (
    <TintView tone={tone} style={styles.quotation}>
      <View style={styles.source}>
        <Icon name="quote" size={iconSizes.pill} color={tone} />
        <AppText variant="metaStrong" color={tone}>
          {directions ? t('doses.labelSays', { medicine }) : medicine}
        </AppText>
      </View>
      <AppText variant="bodyStrong">
        {directions ? t('doses.quotation', { directions }) : t('doses.noDirections')}
      </AppText>
    </TintView>
  );
}

export function DoseSheet({ onConfirm, onClose }: ReviewProps): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const { saveChanges } = useCardEditor();
  const initialDraft = useCard((capture) => createDoseDraft(capture, now));
  const noticeName = useCard(getNoticeName);
  const [changes, setChanges] = useState<Partial<DoseDraft>>({});
  if (!initialDraft || !noticeName) return null;

  const draft = { ...initialDraft, ...changes };
  const schedule = toDoseSchedule(draft, now);
  const reminderCount = listRemainingSeries(schedule, now).length;

  function confirmSchedule(): void {
    saveChanges((capture) => confirmDoseSchedule(capture, schedule));
    onConfirm();
  }

  return (
    <ReviewSheet
      title={t('doses.title')}
      button={{
        icon: 'bell',
        label: t('doses.confirm', { count: reminderCount }),
        disabled: reminderCount === 0 || hasRepeatedTime(draft.times),
      }}
      onConfirm={confirmSchedule}
      onClose={onClose}
    >
      <LabelQuotation directions={draft.directions} />
      <DoseTimes
        times={draft.times}
        // A first dose that was picked among the old times may now be in the past.
        onChange={(times) => setChanges({ ...changes, times, firstDose: initialDraft.firstDose })}
      />
      <Card>
        <DividedList>
          {draft.times.length > 0 && (
            <FirstDoseRow
              schedule={schedule}
              now={now}
              onChange={(firstDose) => setChanges({ ...changes, firstDose })}
            />
          )}
          <DayCountRow
            schedule={schedule}
            now={now}
            onChange={(dayCount) => setChanges({ ...changes, dayCount })}
          />
        </DividedList>
      </Card>
      <Notice
        isWarning
        icon="warningCircle"
        title={t(`doses.notices.${noticeName}.title`)}
        message={t(`doses.notices.${noticeName}.message`)}
      />
    </ReviewSheet>
  );
}

const styles = StyleSheet.create({
  quotation: { gap: spacing.xs, padding: spacing.lg, borderRadius: radii.card },
  source: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
