import { Button } from '../../controls/Button';
import { useAppSelector, useServices } from '../../state/hooks';
import { selectOwnedProduct, selectPlan } from '../../state/plan';
import { Caption } from '../../theme/type';
import { planText } from '../../wording/pro';
import { useAppNavigation } from '../routes';
import { RestorePurchases } from '../shared/RestorePurchases';
import { Section } from './Section';

export function ProSection() {
  const navigation = useAppNavigation();
  const { shop } = useServices();
  const plan = useAppSelector(selectPlan);
  const owned = useAppSelector(selectOwnedProduct);
  return (
    <Section title="Truebow Pro">
      {plan === 'pro' && <Caption>{planText(owned)}</Caption>}
      <Button
        label={plan === 'pro' ? 'What Pro includes' : 'See what Pro adds'}
        tone={plan === 'pro' ? undefined : 'accent'}
        onPress={() => navigation.navigate('Paywall')}
      />
      <RestorePurchases />
      <Button label="Manage subscription" onPress={() => shop.manage()} />
    </Section>
  );
}
