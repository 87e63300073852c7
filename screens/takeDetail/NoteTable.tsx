import { memo, type ReactNode } from 'react';
import styled, { useTheme, type DefaultTheme } from 'styled-components/native';
import { Touchable } from '../../controls/Touchable';
import { figuresOf, isJudgedByLanding } from '../../practice/takes/review';
import type { Take, TakeNote } from '../../practice/takes/take';
import { verdictOf } from '../../practice/verdict';
import { RADIUS, Row, TOUCH_SIZE } from '../../theme/layout';
import { smallTextColor } from '../../theme/palettes';
import { Body, Caption, Label, Legend, scaled } from '../../theme/type';
import { dotted, signed } from '../../wording/figures';
import { writtenNote } from '../../wording/notes';
import { gapText, spokenTableNote } from '../../wording/takeNotes';

/** Five columns of figures fit a small phone up to this text size. */
const MOST_SCALE = 1.25;
const SHARES = { note: 4.4, target: 7, measured: 8.6, cents: 5.4 };

export const rowHeight = (theme: DefaultTheme) =>
  scaled(theme, TOUCH_SIZE, MOST_SCALE);

const column = (name: keyof typeof SHARES) =>
  ({
    style: { flex: SHARES[name] },
    $align: name === 'note' ? undefined : 'right',
    $mostScale: MOST_SCALE,
  } as const);

export function TableHeading({ take }: { take: Take }) {
  const Words =
    useTheme().isCompact || isJudgedByLanding(take) ? Legend : Caption;
  const heading = (name: keyof typeof SHARES, text: string) => (
    <Words {...column(name)} $mostScale={1}>
      {text}
    </Words>
  );
  return (
    <Headings aria-hidden $gap={0}>
      {heading('note', 'Note')}
      {heading('target', 'Target Hz')}
      {heading('measured', 'Measured Hz')}
      {heading('cents', 'Cents')}
      {isJudgedByLanding(take) && heading('cents', 'Landed')}
    </Headings>
  );
}

export const RoundHeading = memo(function Round({
  take,
  round,
}: {
  take: Take;
  round: number;
}) {
  const figures = figuresOf({
    ...take,
    notes: take.notes.filter(note => note.round === round),
  });
  return (
    <RoundLine>
      <Caption role="heading" $color="accent" $mostScale={MOST_SCALE}>
        {dotted(
          `Round ${round}`,
          figures && `${figures.meanCents.toFixed(1)} cents off`,
        )}
      </Caption>
    </RoundLine>
  );
});

interface RowProps {
  take: Take;
  note: TakeNote;
  onPress(index: number): void;
  /** The unfolded detail of the selected note. */
  children: ReactNode;
}

export const NoteRow = memo(function TableRow({
  take,
  note,
  onPress,
  children,
}: RowProps) {
  const centsCell = (cents: number | null) => (
    <Label
      {...column('cents')}
      $color={
        cents === null
          ? 'muted'
          : smallTextColor(verdictOf(cents, take.toleranceCents))
      }
    >
      {cents === null ? '—' : signed(cents)}
    </Label>
  );
  return (
    <Fold $open={Boolean(children)}>
      <Line
        aria-label={spokenTableNote(note, take)}
        aria-expanded={Boolean(children)}
        onPress={() => onPress(note.index)}
      >
        <Row $gap={0}>
          <Label {...column('note')}>{writtenNote(note.spelling)}</Label>
          <Body {...column('target')} $color="muted">
            {note.targetHz.toFixed(1)}
          </Body>
          <Body
            {...column('measured')}
            $color={note.measuredHz === null ? 'muted' : 'ink'}
          >
            {note.measuredHz?.toFixed(1) ?? note.outcome}
          </Body>
          {centsCell(note.cents)}
          {isJudgedByLanding(take) && centsCell(note.landingCents)}
        </Row>
        {note.outcome === 'wrong' && (
          <Legend $color="sharp">{gapText(note, take)}</Legend>
        )}
      </Line>
      {children}
    </Fold>
  );
});

const Headings = styled(Row)`
  padding: 12px 12px 4px;
  align-items: flex-end;
`;

const RoundLine = styled.View`
  height: ${({ theme }) => rowHeight(theme)}px;
  padding: 0 12px 6px;
  justify-content: flex-end;
`;

const Fold = styled.View<{ $open: boolean }>`
  border-radius: ${RADIUS}px;
  background-color: ${({ theme, $open }) =>
    $open ? theme.surface : 'transparent'};
`;

const Line = styled(Touchable)`
  height: ${({ theme }) => rowHeight(theme)}px;
  padding: 0 12px;
  justify-content: center;
`;
