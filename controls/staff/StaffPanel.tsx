import styled from 'styled-components/native';
import { Surface } from '../../theme/layout';

/** Sets a staff's head and its columns on the same five lines. */
export const StaffPanel = styled(Surface)`
  flex-direction: row;
  padding: 6px 8px;
`;
