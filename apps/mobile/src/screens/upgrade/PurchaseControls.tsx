import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Pill } from '@/components/Pill';
import type { Product } from '@/domain/product';
import { formatPrice } from '@/i18n/formatters';
import { usePurchaseProduct, useRestorePurchases } from './usePurchaseMutations';

type PurchaseControlsProps = {
  /** Undefined while the products are loading or unavailable. */
  product: Product | undefined;
  isLoading: boolean;
  onRetry: () => void;
};

export function PurchaseControls({
  product,
  isLoading,
  onRetry,
}: PurchaseControlsProps): ReactNode {
  const { t } = useTranslation();
  const purchase = usePurchaseProduct();
  const restore = useRestorePurchases();
  const price = product && formatPrice(product.price, product.currency);
  return (
    <>
      {product && price ? (
        <>
          <AppText variant="caption" color="textTertiary" align="center">
            {t(`plan.${product.period}.terms`, { price })}
          </AppText>
          <Button
            label={t(`plan.${product.period}.purchase`, { price })}
            isBusy={purchase.isPending}
            disabled={restore.isPending}
            onPress={() => purchase.mutate(product.id)}
          />
        </>
      ) : (
        <Button
          label={t(isLoading ? 'plan.loading' : 'common.retry')}
          isBusy={isLoading}
          onPress={onRetry}
        />
      )}
      <Pill
        variant="plain"
        size="chip"
        label={t('plan.restore')}
        isBusy={restore.isPending}
        disabled={purchase.isPending}
        onPress={() => restore.mutate()}
      />
    </>
  );
}
