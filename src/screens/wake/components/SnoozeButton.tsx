import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { TappableCard } from '../../../components/common/Card';
import { Text } from '../../../components/common/Text';
import { snoozesLeft } from '../../../domain/wake/rules';
import type { WakeSession } from '../../../domain/wake/types';
import { useDispatch } from '../../../hooks/useRuntime';

interface Props {
  session: WakeSession;
}

export function SnoozeButton({ session }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const terms = t('wake.snoozesLeft', {
    minutes: session.settings.snoozeMinutes,
    count: snoozesLeft(session),
  });

  return (
    <Body
      aria-label={t('wake.snooze')}
      accessibilityHint={terms}
      onPress={() => dispatch({ type: 'wake/snooze', sessionId: session.id })}
    >
      <Text variant="headline">{t('wake.snooze')}</Text>
      <Text variant="caption" tone="quiet" align="center">
        {terms}
      </Text>
    </Body>
  );
}

const Body = styled(TappableCard)`
  min-height: 64px;
  align-items: center;
  justify-content: center;
  padding: ${({ theme }) => `${theme.space.sm}px ${theme.space.md}px`};
`;
