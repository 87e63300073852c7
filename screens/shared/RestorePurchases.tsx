import { Button } from '../../controls/Button';
import { useEngine, useServices } from '../../state/hooks';

export function RestorePurchases() {
  const { shop } = useServices();
  const errand = useEngine(shop);
  return (
    <Button
      label={errand === 'restore' ? 'Asking the store…' : 'Restore purchases'}
      disabled={errand !== null}
      onPress={() => shop.restore()}
    />
  );
}
