import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { getCardLayout } from '@/domain/kinds/cardLayout';
import { hasField } from '@/domain/kinds/kindDefinitions';
import { iconSizes, spacing } from '@/theme/metrics';
import { ActionBar, FurtherActions } from '../actions/ActionBar';
import { DoneTags } from '../actions/DoneTags';
import { ScheduleChecklist } from '../checklist/ScheduleChecklist';
import { EditorToolbar } from '../editor/EditorToolbar';
import { FieldCard } from '../fields/FieldCard';
import { FieldGroup } from '../fields/FieldGroup';
import { TagField } from '../fields/TagField';
import { TitleField } from '../fields/TitleField';
import { CardPages } from '../pages/CardPages';
import { PanelFieldEditor } from '../panels/PanelField';
import { ReminderField } from '../reminder/ReminderField';
import { WrittenReminders } from '../reminder/WrittenReminders';
import { useCard, useCardEditor, useEditorPath } from './CardContext';
import { CardHeader } from './CardHeader';
import { CardNotice, ReadingProblemNotice } from './CardNotice';
import { CardScrollView } from './CardScrollView';
import { KindChip } from './KindChip';
import { KindSuggestions } from './KindSuggestions';
import { TranslationCard } from './TranslationCard';
import { useAirportLookup } from './useAirportLookup';
import { useKindChange } from './useKindChange';

/** The children stay mounted, so that an action that is running keeps its state. */
function HiddenWhileEditing({ children }: { children: ReactNode }): ReactNode {
  return <View style={useEditorPath() && styles.hidden}>{children}</View>;
}

function EditHint(): ReactNode {
  const { t } = useTranslation();
  const hasConfirmedFields = useCard(({ confirmedFields }) => confirmedFields.length > 0);
  const isEditing = useEditorPath() !== null;
  if (hasConfirmedFields || isEditing) return null;
  return (
    <View style={styles.hint}>
      <Icon name="editPencil" size={iconSizes.small} color="textTertiary" />
      <AppText variant="meta" color="textTertiary">
        {t('result.editHint')}
      </AppText>
    </View>
  );
}

export function ResultCard(): ReactNode {
  const kind = useCard((capture) => capture.kind);
  const layout = useCard(getCardLayout);
  const kindChange = useKindChange();
  const { setActivePath } = useCardEditor();
  useAirportLookup();
  // The new kind may lack the field that is being edited.
  useEffect(() => setActivePath(null), [kind, setActivePath]);
  if (!kind || !layout) return null;

  return (
    <Screen
      header={<CardHeader kindChip={<KindChip kind={kind} kindChange={kindChange} />} />}
      footer={
        <HiddenWhileEditing>
          <ActionBar />
        </HiddenWhileEditing>
      }
      toolbar={<EditorToolbar />}
    >
      <CardScrollView key={kind}>
        <PanelFieldEditor fieldIds={layout.panelFieldIds} />
        <CardPages kind={kind} />
        <KindSuggestions kindChange={kindChange} />
        <ReadingProblemNotice />
        {layout.headingFieldId ? <TitleField kind={kind} /> : <DoneTags />}
        <TranslationCard />
        <WrittenReminders />
        {hasField(kind, 'events') && <ScheduleChecklist />}
        {/* A schedule's events have cards of their own, one for each day. */}
        <FieldGroup fieldIds={layout.primaryFieldIds.filter((id) => id !== 'events')} />
        <EditHint />
        <CardNotice />
        <TagField />
        <FieldCard>
          <ReminderField />
        </FieldCard>
        <FieldGroup fieldIds={layout.secondaryFieldIds} />
        <HiddenWhileEditing>
          <FurtherActions />
        </HiddenWhileEditing>
      </CardScrollView>
      {kindChange.prompt}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
