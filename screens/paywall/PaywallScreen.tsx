import { useEffect } from 'react';
import { Button } from '../../controls/Button';
import { Message } from '../../controls/Message';
import { Page } from '../../controls/Page';
import { useAppSelector } from '../../state/hooks';
import { selectOwnedProduct, selectPlan } from '../../state/plan';
import { planText } from '../../wording/pro';
import type { ScreenProps } from '../routes';
import { Screen } from '../shared/Screen';
import { Features } from './Features';
import { Offers } from './Offers';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const wanted = route.params?.feature;
  const isPro = useAppSelector(selectPlan) === 'pro';
  const owned = useAppSelector(selectOwnedProduct);

  useEffect(() => {
    if (isPro && wanted) {
      navigation.goBack();
    }
  }, [isPro, wanted, navigation]);

  return (
    <Screen
      modal
      title="Truebow Pro"
      footer={
        isPro && (
          <Button
            large
            tone="accent"
            label="Done"
            onPress={() => navigation.goBack()}
          />
        )
      }
    >
      <Page gap={16}>
        {isPro && (
          <Message
            icon="check-circle-outline"
            color="inTune"
            title="Everything is unlocked"
            text={planText(owned)}
          />
        )}
        <Features wanted={wanted} />
        {!isPro && <Offers />}
      </Page>
    </Screen>
  );
}
