import type { Spelling } from '../music/spelling';
import type { Verdict } from '../practice/verdict';
import { Row } from '../theme/layout';
import { Body, Headline } from '../theme/type';
import { Icon, type IconName } from './Icon';
import { NoteName } from './NoteName';

/** The arrow points the way to go. */
const ICONS: Record<Verdict, IconName> = {
  inTune: 'check',
  flat: 'arrow-up',
  sharp: 'arrow-down',
};

interface Props {
  spelling: Spelling | null;
  size: number;
  /** Without one nothing is judged, and the words are a hint. */
  verdict?: Verdict;
  words: string;
  detail?: string;
}

/** A note and how it is going, to be read from a music stand. It is always the same height. */
export function Readout({
  spelling,
  size,
  verdict,
  words,
  detail = '\u00A0',
}: Props) {
  return (
    <>
      <NoteName
        spelling={spelling}
        size={size}
        color={verdict ?? (spelling ? 'ink' : 'muted')}
      />
      <Row $gap={4}>
        {verdict && <Icon name={ICONS[verdict]} color={verdict} size={26} />}
        <Headline $color={verdict ?? 'muted'} numberOfLines={1}>
          {words}
        </Headline>
      </Row>
      <Body $color="muted" $mostScale={1.25} numberOfLines={1}>
        {detail}
      </Body>
    </>
  );
}
