import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Markdown } from '@/components/Markdown';
import type { Capture } from '@/domain/capture';
import type { ChatMessage } from '@/domain/chatMessage';
import { listAnswerParts, listSourceFieldIds } from '@/domain/chatSources';
import { getAnswerWarning } from '@/i18n/chatText';
import { getFieldText } from '@/i18n/fieldText';
import { getKindAppearance } from '@/theme/kindAppearance';
import { iconSizes, spacing } from '@/theme/metrics';
import { AnswerAction } from './AnswerAction';
import { QuoteCard } from './QuoteCard';

const FIRST_SENTENCE_PATTERN = /^.*?(?:[.!?](?=\s)|$)/m;

export type AnswerProps = { capture: Capture; message: ChatMessage };

/** Shows the first sentence of a reply without an answer as its heading. */
function DeclinedText({ text }: { text: string }): ReactNode {
  const heading = FIRST_SENTENCE_PATTERN.exec(text)?.[0] ?? text;
  const remainder = text.slice(heading.length).trim();
  return (
    <View accessible style={styles.declined}>
      <View style={styles.heading}>
        <Icon name="helpCircle" size={iconSizes.button} color="textSecondary" />
        <AppText variant="bodyStrong">{heading}</AppText>
      </View>
      {remainder !== '' && <Markdown text={remainder} color="textSecondary" />}
    </View>
  );
}

function SourceFields({ capture, message }: AnswerProps): ReactNode {
  const { t } = useTranslation();
  const { sourceFields } = message.details;
  const labels = listSourceFieldIds(capture, sourceFields).map(
    (fieldId) => getFieldText(capture, { fieldId }).label,
  );
  if (labels.length === 0) return null;
  const warning = getAnswerWarning(capture, sourceFields);
  return (
    <View>
      <AppText variant="metaStrong" color={getKindAppearance(capture.kind).tone}>
        {t('chat.fromCard', { fields: labels.join(', ') })}
      </AppText>
      {warning !== '' && (
        <AppText variant="metaStrong" color="warningText">
          {warning}
        </AppText>
      )}
    </View>
  );
}

export function AnswerContent({ capture, message }: AnswerProps): ReactNode {
  return (
    <View style={styles.parts}>
      {listAnswerParts(capture, message).map(({ type, text }, index) => {
        if (type === 'quote') return <QuoteCard key={index} capture={capture} quote={text} />;
        if (index === 0 && !message.details.isAnswered) {
          return <DeclinedText key={index} text={text} />;
        }
        return (
          <View key={index} accessible>
            <Markdown text={text} />
          </View>
        );
      })}
      <SourceFields capture={capture} message={message} />
      <AnswerAction capture={capture} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { gap: spacing.sm },
  declined: { gap: spacing.xs },
  heading: { flexDirection: 'row', gap: spacing.sm },
});
