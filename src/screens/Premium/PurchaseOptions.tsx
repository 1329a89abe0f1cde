import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Rect} from 'react-content-loader/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Column} from '../../components/Layout';
import {Notice} from '../../components/Notice';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Skeleton} from '../../components/Skeleton';
import type {BillingPeriod, Product} from '../../platform/billing';
import {useProductsQuery} from '../../queries/premium';
import {calculateYearlySavingPercent} from '../../services/premium/products';
import {SIZES} from '../../theme/sizes';
import {ProductOption} from './ProductOption';
import type {BillingRequest} from './useBillingRequest';

function PurchasesUnavailable() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Notice icon="cart-off" message={t('errorCodes.purchases_unavailable')} />
      <Button
        label={t('premium.askSupport')}
        onPress={() => navigation.navigate('ContactSupport')}
      />
    </>
  );
}

function ProductForm({products, request}: {products: Product[]; request: BillingRequest}) {
  const {t} = useTranslation();
  const [period, setPeriod] = useState<BillingPeriod>('year');
  const selectedProduct = products.find(product => product.period === period) ?? products[0];
  if (!selectedProduct) {
    return <PurchasesUnavailable />;
  }
  const {id: productId, priceText, trialDayCount} = selectedProduct;
  const offerKind = trialDayCount > 0 ? 'trial' : 'paid';
  return (
    <>
      <Column role="radiogroup" aria-label={t('premium.periodLabel')} gap={10}>
        {products.map(product => (
          <ProductOption
            key={product.id}
            product={product}
            savingPercent={product.period === 'year' ? calculateYearlySavingPercent(products) : 0}
            isSelected={product === selectedProduct}
            onPress={() => setPeriod(product.period)}
          />
        ))}
      </Column>
      <Button
        label={t(`premium.offer.${offerKind}.action`, {trialDayCount})}
        isLoading={request.pendingKind === 'purchase'}
        isDisabled={request.pendingKind !== null}
        onPress={() => request.startAction({kind: 'purchase', productId})}
      />
      <AppText variant="caption" color="textMuted" align="center">
        {t(`premium.offer.${offerKind}.terms`, {
          price: t(`premium.price.${selectedProduct.period}`, {priceText}),
        })}
      </AppText>
    </>
  );
}

function ProductSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton height={200}>
        {[0, 72, 144].map(top => (
          <Rect key={top} y={top} rx={25} width="100%" height={56} />
        ))}
      </Skeleton>
    </View>
  );
}

export function PurchaseOptions({request}: {request: BillingRequest}) {
  const productsQuery = useProductsQuery();
  return (
    <QueryBoundary query={productsQuery} skeleton={<ProductSkeleton />}>
      {products => <ProductForm products={products} request={request} />}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  // The panel has its own padding.
  skeleton: {marginHorizontal: -SIZES.cardPadding},
});
