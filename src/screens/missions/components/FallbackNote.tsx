import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import type { SwapReason } from '../../../domain/missions/types';
import { faded } from '../../../theme/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useMissionLayout } from '../hooks/useMissionLayout';

interface Props {
  reason: SwapReason;
}

export function FallbackNote({ reason }: Props): ReactElement {
  const { t } = useTranslation();
  const { textGrowth } = useMissionLayout();
  const note = t(`missions.notes.${reason}`);
  useAnnouncement(note);
  return (
    <Strip>
      <Icon name="information-circle" />
      <Words variant="caption" maxFontSizeMultiplier={textGrowth} testID="fallback-note">
        {note}
      </Words>
    </Strip>
  );
}

const Strip = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.sm}px;
  padding: ${({ theme }) => theme.space.sm}px 12px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme }) => faded(theme.colors.control, 0.14)};
`;

const Words = styled(Text)`
  flex: 1;
`;
