import { styled } from 'styled-components/native';
import { Button } from '../../../src/components/common/Button';
import { FormCard } from '../../../src/components/common/FormCard';

export const PanelCard = styled(FormCard)`
  gap: 10px;
`;

export const ControlRow = styled.View`
  flex-flow: row wrap;
  gap: ${({ theme }) => theme.space.sm}px;
`;

export const Control = styled(Button).attrs({ size: 'small' })`
  flex-grow: 1;
  padding: 0 10px;
`;
