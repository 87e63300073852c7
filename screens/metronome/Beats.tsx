import { chunk, range } from 'es-toolkit';
import styled from 'styled-components/native';
import { Icon } from '../../controls/Icon';
import { Touchable } from '../../controls/Touchable';
import type { Accent } from '../../practice/metronome/settings';
import {
  useAppDispatch,
  useAppSelector,
  useEnginePart,
  useServices,
} from '../../state/hooks';
import { beatTapped } from '../../state/metronome';
import { RADIUS, Row, Stack, TOUCH_SIZE } from '../../theme/layout';
import type { ColorName } from '../../theme/palettes';
import { Heading } from '../../theme/type';

const MOST_IN_A_ROW = 6;

/** The bar's beats: the accent pattern to tap, and the indicator. */
export function Beats() {
  const count = useAppSelector(state => state.metronome.beatsPerBar);
  const rows = chunk(
    range(count),
    count > MOST_IN_A_ROW ? Math.ceil(count / 2) : count,
  );
  return (
    <Stack role="group" aria-label="Beats" $gap={4}>
      {rows.map(row => (
        <Line key={row[0]} $gap={rows[0].length > 4 ? 4 : 8}>
          {row.map(beat => (
            <Beat key={beat} beat={beat} tall={rows.length === 1} />
          ))}
          {row.length < rows[0].length && <Spare />}
        </Line>
      ))}
    </Stack>
  );
}

function Beat({ beat, tall }: { beat: number; tall: boolean }) {
  const dispatch = useAppDispatch();
  const accent = useAppSelector(state => state.metronome.accents[beat]);
  const light = useEnginePart(
    useServices().metronome,
    ({ beat: now }): ColorName | null => {
      if (now?.beat !== beat) {
        return null;
      }
      return now.silent || accent === 'mute' ? 'muted' : 'accent';
    },
  );
  return (
    <Box
      aria-label={`Beat ${beat + 1}, ${accent}`}
      accessibilityHint="Changes between accent, normal and mute"
      testID={light ? 'sounding-beat' : undefined}
      $accent={accent}
      $light={light}
      $tall={tall}
      onPress={() => dispatch(beatTapped(beat))}
    >
      {accent === 'mute' ? (
        <Icon name="volume-off" color={light ? 'ground' : 'muted'} />
      ) : (
        <Heading $color={light ? 'ground' : 'accent'} $mostScale={1.3}>
          {beat + 1}
        </Heading>
      )}
    </Box>
  );
}

const Line = styled(Row)`
  align-items: flex-end;
`;

const Spare = styled.View`
  flex: 1;
  padding: 2px;
`;

const Box = styled(Touchable)<{
  $accent: Accent;
  $light: ColorName | null;
  $tall: boolean;
}>`
  flex: 1;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS}px;
  ${({ theme, $accent, $light, $tall }) => {
    const [plain, rise] =
      $tall && !theme.isCompact ? [56, 28] : [TOUCH_SIZE, 12];
    return `
      height: ${$accent === 'accent' ? plain + rise : plain}px;
      margin-top: ${$accent === 'accent' ? 0 : rise}px;
      border: 2px ${
        $accent === 'mute' ? `dashed ${theme.outline}` : `solid ${theme.accent}`
      };
      background-color: ${$light ? theme[$light] : 'transparent'};
    `;
  }}
`;
