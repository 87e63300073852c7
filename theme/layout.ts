import styled from 'styled-components/native';

export const TOUCH_SIZE = 44;
export const RADIUS = 4;

type Gap = { $gap?: 0 | 4 | 8 | 16 };

export const Stack = styled.View<Gap>`
  gap: ${({ $gap = 8 }) => $gap}px;
`;

export const Row = styled(Stack)`
  flex-direction: row;
  align-items: center;
`;

/** Goes on to further lines when large text leaves it no room. */
export const WrappingRow = styled(Stack)`
  flex-direction: row;
  flex-wrap: wrap;
`;

export const Fill = styled.View`
  flex: 1;
`;

/** Takes the spare height, and never less than its content needs. */
export const Middle = styled(Stack)`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
`;

export const Surface = styled.View`
  border-radius: ${RADIUS}px;
  background-color: ${({ theme }) => theme.surface};
  overflow: hidden;
`;

export const Panel = styled(Surface)<Gap>`
  padding: 12px;
  gap: ${({ $gap = 8 }) => $gap}px;
`;

/** The page's margins. On a tablet it keeps lines to a readable length. */
export const pageColumn = {
  width: '100%',
  maxWidth: 680,
  alignSelf: 'center',
  paddingHorizontal: 16,
} as const;

export const PageColumn = styled(Stack)(pageColumn);

/** Stays in view above a page that scrolls. */
export const Pinned = styled(PageColumn)`
  padding-bottom: 8px;
`;
