import styled from 'styled-components/native';
import { Button } from '../../controls/Button';
import { Icon } from '../../controls/Icon';
import { Panel, Row } from '../../theme/layout';
import { Caption, Heading } from '../../theme/type';
import { counted } from '../../wording/figures';

export function OlderTakes({
  count,
  onUnlock,
}: {
  count: number;
  onUnlock(): void;
}) {
  return (
    count > 0 && (
      <Prompt>
        <Row>
          <Icon name="lock-outline" color="muted" />
          <Heading>{counted(count, 'older take')}</Heading>
        </Row>
        <Caption>Nothing is lost. Pro shows your whole history.</Caption>
        <Button
          label="See every take with Pro"
          tone="accent"
          onPress={onUnlock}
        />
      </Prompt>
    )
  );
}

const Prompt = styled(Panel)`
  margin-top: 16px;
`;
