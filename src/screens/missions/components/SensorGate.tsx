import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { checkSensors } from '../../../application/usecases/checkSensors';
import { Spinner } from '../../../components/common/Spinner';
import { Text } from '../../../components/common/Text';
import { kindOf } from '../../../domain/missions/catalog';
import type { MissionType, SwapReason } from '../../../domain/missions/types';
import { useRuntime } from '../../../hooks/useRuntime';

interface Props {
  type: MissionType;
  onBlocked: (reason: SwapReason) => void;
  children: ReactNode;
}

/** Holds a body mission back until its sensor is known to work: iOS prompts on watching steps. */
export function SensorGate({ type, onBlocked, children }: Props): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [cleared, setCleared] = useState(kindOf(type) !== 'body');

  useEffect(() => {
    if (cleared) return undefined;
    let wanted = true;
    void checkSensors(runtime, type).then((obstacle) => {
      if (!wanted) return;
      if (obstacle) onBlocked(obstacle);
      else setCleared(true);
    });
    return () => {
      wanted = false;
    };
  }, [cleared, onBlocked, runtime, type]);

  if (cleared) return children;
  return (
    <Middle>
      <Spinner />
      <Text tone="quiet" align="center">
        {t('missions.checking')}
      </Text>
    </Middle>
  );
}

const Middle = styled.View`
  flex: 1;
  justify-content: center;
  padding: ${({ theme }) => theme.space.lg}px;
`;
