import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ScalePressable } from '@/components/ScalePressable';
import { Skeleton } from '@/components/Skeleton';
import { Tag } from '@/components/Tag';
import { useHasLargeText } from '@/components/useHasLargeText';
import { getMonthlyPrice, getSavingPercent, type Product } from '@/domain/product';
import { formatPrice } from '@/i18n/formatters';
import { iconSizes, radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';

const OPTION_HEIGHT = 76;

type ProductOptionProps = {
  product: Product;
  savingPercent: number;
  isSelected: boolean;
  onPress: () => void;
};

function ProductOption({
  product,
  savingPercent,
  isSelected,
  onPress,
}: ProductOptionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { period, price, currency } = product;
  const hasLargeText = useHasLargeText();
  const priceTexts = (
    <>
      <AppText variant="section">{formatPrice(price, currency)}</AppText>
      <AppText variant="meta" color="textSecondary">
        {t(`plan.${period}.unit`)}
      </AppText>
    </>
  );
  return (
    <ScalePressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <View style={[styles.radio, isSelected && styles.selectedRadio]}>
        {isSelected && (
          <Icon name="check" size={iconSizes.small} color="onPrimary" strokeWidth={2.8} />
        )}
      </View>
      <View style={styles.description}>
        <View style={styles.line}>
          <AppText variant="section">{t(`plan.${period}.name`)}</AppText>
          {savingPercent > 0 && (
            <Tag label={t('plan.saving', { percent: savingPercent })} variant="highlight" />
          )}
        </View>
        {hasLargeText && <View style={styles.line}>{priceTexts}</View>}
        <AppText variant="meta" color="textSecondary">
          {t(`plan.${period}.detail`, { price: formatPrice(getMonthlyPrice(product), currency) })}
        </AppText>
      </View>
      {!hasLargeText && <View style={styles.price}>{priceTexts}</View>}
    </ScalePressable>
  );
}

type ProductListProps = { products: Product[]; selectedId: string; onSelect: (id: string) => void };

export function ProductList({ products, selectedId, onSelect }: ProductListProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.list}>
      {products.map((product) => (
        <ProductOption
          key={product.id}
          product={product}
          savingPercent={getSavingPercent(product, products)}
          isSelected={product.id === selectedId}
          onPress={() => onSelect(product.id)}
        />
      ))}
    </View>
  );
}

export function ProductListSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      <Skeleton width="100%" height={OPTION_HEIGHT} borderRadius={radii.card} />
      <Skeleton width="100%" height={OPTION_HEIGHT} borderRadius={radii.card} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: spacing.itemGap },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: OPTION_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primaryFill },
  radio: {
    width: sizes.checkMark,
    height: sizes.checkMark,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  selectedRadio: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
  price: { alignItems: 'flex-end' },
  description: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
