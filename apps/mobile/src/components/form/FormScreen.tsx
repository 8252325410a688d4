import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { type FieldValues, FormProvider, type Resolver, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { spacing } from '@/theme/metrics';
import { Button } from '../Button';
import { ignoreSecondTap } from '../DoubleTapOverlay';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { CancelButton, HeaderTitle, StackHeader } from '../ScreenHeader';
import { hideToast } from '../toast/toastStore';
import { useSaveErrorHandler } from '../toast/useSaveErrorHandler';
import { useBottomInset } from '../useBottomInset';
import { DiscardChangesGuard } from './DiscardChangesGuard';
import { type DraftTarget, useFormDraft } from './useFormDraft';

/** Room between the caret and the keyboard for the Save button. */
const CARET_CLEARANCE = 100;

export type FormScreenProps<Values extends FieldValues, Output = Values> = {
  title: string;
  /** Identifies the draft that holds the input until it is saved or discarded. */
  draftTarget: DraftTarget;
  /** Each field follows its value here until the user changes that field. */
  values: Values;
  /** Validates the values, and converts them to `Output`. */
  resolver?: Resolver<Values, unknown, Output>;
  /** If this rejects, the form stays open with its input. */
  saveValues: (values: Output) => Promise<void>;
  /** Leaves the screen. Called when doing so no longer asks for confirmation. */
  onSaved: (values: Output) => void;
  children?: ReactNode;
};

/** A scrolling form with Cancel at the top, and Save at the bottom or above the keyboard. */
export function FormScreen<Values extends FieldValues, Output = Values>({
  title,
  draftTarget,
  values,
  resolver,
  saveValues,
  onSaved,
  children,
}: FormScreenProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const form = useForm<Values, unknown, Output>({
    values,
    resolver,
    resetOptions: { keepDirtyValues: true },
  });
  const hasChanges = Object.values(form.formState.dirtyFields).some(Boolean);
  const { isRestored, deleteDraft } = useFormDraft(form, draftTarget, values);
  const saveMutation = useMutation({
    onMutate() {
      hideToast();
      // The keyboard would cover the toast of a failed save.
      Keyboard.dismiss();
    },
    mutationFn: saveValues,
    onSuccess: deleteDraft,
    onError: useSaveErrorHandler(),
  });
  const submitForm = form.handleSubmit((validValues) => saveMutation.mutate(validValues));

  const savedValues = saveMutation.isSuccess ? saveMutation.variables : null;
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (!savedValues) return;
    ignoreSecondTap();
    handleSaved(savedValues);
  }, [savedValues]);

  return (
    <Screen
      header={
        <StackHeader
          left={<CancelButton onPress={() => navigation.goBack()} />}
          center={<HeaderTitle>{title}</HeaderTitle>}
        />
      }
      footer={
        <KeyboardStickyView offset={{ opened: bottomInset - spacing.sm }}>
          <Button
            label={t('common.save')}
            isBusy={saveMutation.isPending || saveMutation.isSuccess}
            onPress={() => void submitForm()}
          />
        </KeyboardStickyView>
      }
    >
      <KeyboardAwareScrollView
        bottomOffset={CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {isRestored && (
          <Notice
            icon="editPencil"
            title={t('common.restoredDraft.title')}
            message={t('common.restoredDraft.message')}
          />
        )}
        <FormProvider {...form}>{children}</FormProvider>
      </KeyboardAwareScrollView>
      <DiscardChangesGuard
        isEnabled={hasChanges && !saveMutation.isSuccess}
        onDiscard={deleteDraft}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
