import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useHasLargeText } from '@/components/useHasLargeText';
import type { StackScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { usePlanStatus } from '@/state/usePlanStatus';
import { spacing } from '@/theme/metrics';
import { ProductList, ProductListSkeleton } from './ProductList';
import { PurchaseControls } from './PurchaseControls';
import { UpgradeIntroduction } from './UpgradeIntroduction';

export function UpgradeScreen({ navigation }: StackScreenProps<'Upgrade'>): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { isUnlimited } = usePlanStatus();
  const hasLargeText = useHasLargeText();
  const closeButtonTop = Math.max(useSafeAreaInsets().top, spacing.sm) + spacing.xs;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const productsQuery = useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts() });

  // Yearly first.
  const products = [...(productsQuery.data ?? [])].sort(
    (first, second) => Number(second.period === 'year') - Number(first.period === 'year'),
  );
  const selectedProduct = products.find(({ id }) => id === selectedId) ?? products[0];

  useEffect(() => {
    if (isUnlimited) navigation.goBack();
  }, [isUnlimited, navigation]);

  function renderProducts(): ReactNode {
    if (selectedProduct) {
      return (
        <ProductList products={products} selectedId={selectedProduct.id} onSelect={setSelectedId} />
      );
    }
    if (productsQuery.isFetching) return <ProductListSkeleton />;
    return (
      <Notice
        icon="shop"
        title={t('plan.unavailableTitle')}
        message={t('plan.unavailableMessage')}
      />
    );
  }

  const purchaseControls = (
    <PurchaseControls
      product={selectedProduct}
      isLoading={productsQuery.isFetching}
      onRetry={() => void productsQuery.refetch()}
    />
  );

  // In a footer, large controls would leave no room for the plans.
  return (
    <Screen isFullScreen footer={hasLargeText ? undefined : purchaseControls}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <UpgradeIntroduction />
        <View style={styles.products}>
          {renderProducts()}
          {hasLargeText && purchaseControls}
        </View>
      </ScrollView>
      <IconButton
        icon="xmark"
        label={t('common.close')}
        onPress={() => navigation.goBack()}
        style={[styles.closeButton, { top: closeButtonTop }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg },
  products: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  closeButton: { position: 'absolute', right: spacing.gutter },
});
