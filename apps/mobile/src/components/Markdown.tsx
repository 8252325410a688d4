import type { ReactNode } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';

import { type MarkdownBlock, parseMarkdown, type TextSpan } from '@/domain/markdown';
import { radii, spacing } from '@/theme/metrics';
import { fontFamilies, getBodyVariant, type TextVariant, typography } from '@/theme/typography';
import { createThemedStyles, type ForegroundColor } from '@/theme/useColors';
import { AppText } from './AppText';

const BULLET_SIZE = 7;

function Spans({ spans }: { spans: TextSpan[] }): ReactNode {
  const styles = useStyles();
  return spans.map(({ text, isBold }, index) =>
    isBold ? (
      <Text key={index} style={styles.bold}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

/** Is centred on the first line of its item, at every text size. */
function Bullet(): ReactNode {
  const { style, maxScale } = typography.body;
  const lineHeight = (style.lineHeight ?? 0) * Math.min(useWindowDimensions().fontScale, maxScale);
  return <View style={[useStyles().bullet, { marginTop: (lineHeight - BULLET_SIZE) / 2 }]} />;
}

type BlockProps = {
  block: MarkdownBlock;
  color: ForegroundColor;
  variant: TextVariant;
  marginTop: number;
};

function Block({ block, color, variant, marginTop }: BlockProps): ReactNode {
  const styles = useStyles();
  const spans = <Spans spans={block.spans} />;
  switch (block.type) {
    case 'heading':
      return (
        <AppText role="heading" variant="section" style={{ marginTop }}>
          {spans}
        </AppText>
      );
    case 'paragraph':
      return (
        <AppText variant={variant} color={color} style={{ marginTop }}>
          {spans}
        </AppText>
      );
    case 'listItem':
      return (
        <View style={[styles.listItem, { marginTop }]}>
          {block.number === null ? (
            <Bullet />
          ) : (
            <AppText color="accentText" isTabular style={styles.number}>
              {block.number}.
            </AppText>
          )}
          <View style={styles.listItemTexts}>
            <AppText variant={variant} color={color} style={block.isDone && styles.doneItem}>
              {spans}
            </AppText>
            {block.detail !== '' && (
              <AppText variant="meta" color="textTertiary">
                {block.detail}
              </AppText>
            )}
          </View>
        </View>
      );
  }
}

function getMarginTop(block: MarkdownBlock, previousBlock: MarkdownBlock | undefined): number {
  if (!previousBlock) return 0;
  if (block.type === 'heading') return spacing.gutter;
  if (previousBlock.type === 'heading') return spacing.sm;
  if (block.followsBlankLine) return spacing.lg;
  const continuesParagraph = block.type === 'paragraph' && previousBlock.type === 'paragraph';
  return continuesParagraph ? 0 : spacing.sm;
}

type MarkdownProps = { text: string; color?: ForegroundColor };

export function Markdown({ text, color = 'textPrimary' }: MarkdownProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.blocks}>
      {parseMarkdown(text).map((block, index, blocks) => (
        <Block
          key={index}
          block={block}
          color={color}
          variant={getBodyVariant(text)}
          marginTop={getMarginTop(block, blocks[index - 1])}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  blocks: { flexShrink: 1 },
  bold: { fontFamily: fontFamilies[600], color: colors.textPrimary },
  listItem: { flexDirection: 'row', gap: spacing.md },
  doneItem: { textDecorationLine: 'line-through' },
  listItemTexts: { flexShrink: 1 },
  bullet: {
    width: BULLET_SIZE,
    height: BULLET_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.accentFill,
  },
  number: { flexShrink: 0 },
}));
