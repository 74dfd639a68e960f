import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { Button } from '../../../components/common/Button';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { WayOutOffer } from '../hooks/useWayOut';

/** Its room is kept from the start, so that no tile moves when it appears. */
export function WayOut({ offered, onTake }: WayOutOffer): ReactElement {
  const { t } = useTranslation();
  const label = t('missions.cannotDo');
  useAnnouncement(offered ? t('missions.cannotDoOffer', { label }) : null);
  return (
    <Room>
      {offered && (
        <Button
          variant="secondary"
          size="small"
          icon="swap-horizontal"
          label={label}
          onPress={onTake}
        />
      )}
    </Room>
  );
}

const Room = styled.View`
  min-height: ${({ theme }) => theme.size.target}px;
  align-items: center;
`;
