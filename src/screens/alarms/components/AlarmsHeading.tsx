import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { selectAlarms } from '../../../application/selectors/alarms';
import { IconButton } from '../../../components/common/IconButton';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { useSelector } from '../../../hooks/useSelector';

interface Props {
  onMore: () => void;
}

export function AlarmsHeading({ onMore }: Props): ReactElement {
  const { t } = useTranslation();
  const hasSeveral = useSelector((state) => selectAlarms(state).length > 1);
  const allAreOff = useSelector(
    (state) => hasSeveral && !selectAlarms(state).some(({ enabled }) => enabled),
  );
  return (
    <Heading
      title={t('alarms.heading')}
      trailing={
        hasSeveral && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('alarms.actions.openAll')}
            disabled={allAreOff}
            onPress={onMore}
          />
        )
      }
    />
  );
}

const Heading = styled(SectionHeading)`
  min-height: ${({ theme }) => theme.size.target}px;
  align-content: center;
  margin-top: -12px;
`;
