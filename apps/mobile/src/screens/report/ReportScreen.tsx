import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card, DividedList } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { HeaderTitle, StackHeader } from '@/components/ScreenHeader';
import { SwitchRow } from '@/components/SwitchRow';
import { hideToast, showToast } from '@/components/toast/toastStore';
import { useHasLargeText } from '@/components/useHasLargeText';
import {
  type ExpenseReport,
  getMonthDateRange,
  hasReceipt,
  type ReportOptions,
} from '@/domain/report/expenseReport';
import type { StackScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { useExpenseReport } from '@/state/useExpenseReport';
import { DISABLED_OPACITY, spacing } from '@/theme/metrics';
import { countPages, createReportDocument } from '@/workflows/report/markup/reportDocument';
import { shareCsv } from '@/workflows/report/shareCsv';
import { MissingReceipts } from './MissingReceipts';
import { PdfProgressBar } from './PdfProgressBar';
import { PeriodPicker } from './PeriodPicker';
import { EmptyReport, ReportSummary } from './ReportSummary';
import { TagPicker } from './TagPicker';
import { usePdfExport } from './usePdfExport';

const DEFAULT_OPTIONS: ReportOptions = { includesPhotos: true, includesNotes: false };

type OptionsCardProps = { options: ReportOptions; onChange: (options: ReportOptions) => void };

function OptionsCard({ options, onChange }: OptionsCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <DividedList>
        <SwitchRow
          leading={<Icon name="mediaImage" color="green" />}
          label={t('report.includePhotos')}
          isOn={options.includesPhotos}
          onChange={(includesPhotos) => onChange({ ...options, includesPhotos })}
        />
        <SwitchRow
          leading={<Icon name="notes" color="green" />}
          label={t('report.includeNotes')}
          isOn={options.includesNotes}
          onChange={(includesNotes) => onChange({ ...options, includesNotes })}
        />
      </DividedList>
    </Card>
  );
}

export function ReportScreen({ route }: StackScreenProps<'Report'>): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const hasLargeText = useHasLargeText();
  const [range, setRange] = useState(() => getMonthDateRange(route.params.monthKey));
  const [tag, setTag] = useState<string | null>(null);
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const { report, tags, isStale } = useExpenseReport({ ...range, tag });
  const { progress, exportPdf, cancelExport } = usePdfExport();
  const csvExport = useMutation({
    mutationFn: (sharedReport: ExpenseReport) => shareCsv(services, sharedReport, options),
    onMutate: hideToast,
    onError: () => showToast({ type: 'error', message: t('report.csvFailed') }),
  });

  const document = useMemo(
    () => (report?.entries.length ? createReportDocument(services, report, options) : null),
    [services, report, options],
  );
  const pageCount = useMemo(() => (document ? countPages(document) : 0), [document]);

  /** Ignores a press that would export the report of the previous filter. */
  function exportDocument(action: 'shareCsv' | 'sharePdf' | 'previewPdf'): void {
    if (!document || isStale) return;
    if (action === 'shareCsv') csvExport.mutate(document.report);
    else void exportPdf(document, action);
  }

  const buttons = (
    <View style={styles.buttons}>
      <Button
        variant="outline"
        icon={hasLargeText ? undefined : 'table'}
        label={t('report.shareCsv')}
        disabled={!document}
        isBusy={csvExport.isPending}
        onPress={() => exportDocument('shareCsv')}
        style={styles.csvButton}
      />
      <Button
        icon={hasLargeText ? undefined : 'shareIos'}
        label={t('report.sharePdf')}
        disabled={!document}
        onPress={() => exportDocument('sharePdf')}
        style={styles.pdfButton}
      />
    </View>
  );
  const title = <HeaderTitle>{t('report.title')}</HeaderTitle>;

  return (
    <Screen
      header={<StackHeader center={title} />}
      footer={progress ? <PdfProgressBar progress={progress} onCancel={cancelExport} /> : buttons}
    >
      <ScrollView contentContainerStyle={[styles.content, progress && styles.lockedContent]}>
        <PeriodPicker range={range} onChange={setRange} />
        <TagPicker tags={tags} selectedTag={tag} onSelect={setTag} />
        {report && !document && <EmptyReport report={report} />}
        {report && document && (
          <>
            <ReportSummary
              report={report}
              pageCount={pageCount}
              onPreview={() => exportDocument('previewPdf')}
            />
            <MissingReceipts entries={report.entries.filter((entry) => !hasReceipt(entry))} />
            <OptionsCard options={options} onChange={setOptions} />
          </>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  lockedContent: { opacity: DISABLED_OPACITY, pointerEvents: 'none' },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  csvButton: { paddingHorizontal: spacing.xl },
  pdfButton: { flex: 1 },
});
