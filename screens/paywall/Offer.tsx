import styled from 'styled-components/native';
import { Button } from '../../controls/Button';
import type { Offering } from '../../ports';
import { WrappingRow } from '../../theme/layout';
import { Caption, Heading } from '../../theme/type';
import { PRODUCTS } from '../../wording/pro';

interface Props {
  offering: Offering;
  disabled: boolean;
  onPress(): void;
}

export function Offer({ offering: { productType, price }, ...touch }: Props) {
  const { name, terms } = PRODUCTS[productType];
  return (
    <Button tone="accent" aria-label={`${name}, ${price}. ${terms}`} {...touch}>
      <Words>
        <Priced $gap={0}>
          <Heading>{name}</Heading>
          <Heading $color="accent">{price}</Heading>
        </Priced>
        <Caption>{terms}</Caption>
      </Words>
    </Button>
  );
}

const Words = styled.View`
  flex: 1;
  padding: 6px 0;
`;

const Priced = styled(WrappingRow)`
  justify-content: space-between;
`;
