import { Modal, Platform, StyleSheet } from 'react-native';
import AwesomeAlert from 'react-native-awesome-alerts';
import styled, { useTheme } from 'styled-components/native';
import { Panel, WrappingRow } from '../theme/layout';
import { Body, Heading, scaled } from '../theme/type';
import { Button, type ButtonProps } from './Button';
import { overlayProps } from './overlay';

/** The library's mount hooks call a BackHandler method that React Native no longer has. */
class Alert extends AwesomeAlert {
  componentDidMount() {}
  componentWillUnmount() {}
}

/** Opens at full size: the library's bounce takes no notice of reduced motion. */
const STILL = { animatedValue: 1 };
const ALERT_BRINGS_A_MODAL = ['ios', 'android'].includes(Platform.OS);

interface Props {
  title: string;
  text: string;
  answers: readonly Pick<ButtonProps, 'label' | 'tone' | 'onPress'>[];
  /** The back button or the escape gesture. It must lose nothing. */
  onDismiss(): void;
}

/** Open for as long as it is rendered. */
export function Confirm({ title, text, answers, onDismiss }: Props) {
  const theme = useTheme();
  const modal = overlayProps(title, onDismiss);
  const alert = (
    <Alert
      show
      {...STILL}
      modalProps={modal}
      alertContainerStyle={{ backgroundColor: theme.scrim }}
      overlayStyle={styles.unused}
      actionContainerStyle={styles.unused}
      contentContainerStyle={styles.frame}
      contentStyle={styles.content}
      customView={
        <Card
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={onDismiss}
          $gap={16}
        >
          <Heading role="heading">{title}</Heading>
          <Body $color="muted" $mostScale={1.5}>
            {text}
          </Body>
          <WrappingRow>
            {answers.map(answer => (
              <Button
                key={answer.label}
                share={scaled(theme, 100)}
                {...answer}
              />
            ))}
          </WrappingRow>
        </Card>
      }
    />
  );
  return ALERT_BRINGS_A_MODAL ? alert : <Modal {...modal}>{alert}</Modal>;
}

const styles = StyleSheet.create({
  unused: { display: 'none' },
  frame: {
    width: '100%',
    maxWidth: 400,
    padding: 24,
    backgroundColor: 'transparent',
  },
  content: { alignItems: 'stretch', padding: 0 },
});

const Card = styled(Panel)`
  padding: 16px;
  border: 1px solid ${({ theme }) => theme.rule};
`;
