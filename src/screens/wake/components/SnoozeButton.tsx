import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { Button } from '../../../components/common/Button';
import { Text } from '../../../components/common/Text';
import { snoozesLeft } from '../../../domain/wake/rules';
import type { WakeSession } from '../../../domain/wake/types';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useDispatch } from '../../../hooks/useRuntime';

interface Props {
  session: WakeSession;
}

export function SnoozeButton({ session }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isCompact } = useLayoutSize();
  const terms = t('wake.snoozesLeft', {
    minutes: session.settings.snoozeMinutes,
    count: snoozesLeft(session),
  });

  return (
    <Group>
      <Button
        variant="secondary"
        size={isCompact ? 'regular' : 'large'}
        label={t('wake.snooze')}
        accessibilityHint={terms}
        onPress={() => dispatch({ type: 'wake/snooze', sessionId: session.id })}
      />
      <Text variant="caption" tone="quiet" align="center">
        {terms}
      </Text>
    </Group>
  );
}

const Group = styled.View`
  gap: ${({ theme }) => theme.space.sm}px;
  margin-bottom: ${({ theme }) => theme.space.sm}px;
`;
