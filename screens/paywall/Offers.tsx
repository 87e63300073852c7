import { useCallback } from 'react';
import { Button } from '../../controls/Button';
import { Loading } from '../../controls/Loading';
import { Message } from '../../controls/Message';
import { useEngine, useServices } from '../../state/hooks';
import { useLoaded } from '../../state/useLoaded';
import { Stack } from '../../theme/layout';
import { Caption } from '../../theme/type';
import { STORE_UNAVAILABLE } from '../../wording/pro';
import { RestorePurchases } from '../shared/RestorePurchases';
import { useSpoken } from '../shared/useSpoken';
import { Offer } from './Offer';

export function Offers() {
  const { shop } = useServices();
  const errand = useEngine(shop);
  const {
    value: offerings,
    failed,
    reload,
  } = useLoaded(useCallback(() => shop.offerings(), [shop]));
  useSpoken(failed && STORE_UNAVAILABLE);
  return (
    <>
      {failed && (
        <Message icon="store-alert-outline" title={STORE_UNAVAILABLE}>
          <Button label="Retry" tone="accent" onPress={reload} />
        </Message>
      )}
      {!failed && !offerings && <Loading label="Asking the store for prices" />}
      {offerings && (
        <Stack>
          {offerings.map(offering => (
            <Offer
              key={offering.productType}
              offering={offering}
              disabled={errand !== null}
              onPress={() => shop.buy(offering.productType)}
            />
          ))}
          <Caption accessibilityLiveRegion="polite">
            {errand === 'buy'
              ? 'Waiting for the store…'
              : 'Your store account is charged. A subscription renews at the same price unless you cancel it in the store a day or more before it ends.'}
          </Caption>
        </Stack>
      )}
      <RestorePurchases />
    </>
  );
}
