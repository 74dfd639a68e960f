import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { FormCard } from '../../../components/common/FormCard';
import { IconButton } from '../../../components/common/IconButton';
import { Text } from '../../../components/common/Text';
import type { TimeOfDay } from '../../../domain/time/types';
import type { ChangeDraft } from '../hooks/useDraft';
import type { TimePart } from '../logic/typedTime';
import { TimeFields } from './TimeFields';
import { TimeWheels } from './TimeWheels';

interface Props extends TimeOfDay {
  /** How long until it would ring, which gives a mix-up of AM and PM away. */
  wait: string | null;
  error: string | null;
  onChange: ChangeDraft;
  onMistyped: (part: TimePart | null) => void;
}

export const TimeCard = memo(function TimeCard({
  wait,
  error,
  onChange,
  onMistyped,
  ...time
}: Props): ReactElement {
  const { t } = useTranslation();
  const [typingAt, setTypingAt] = useState<TimePart | null>(null);
  const stopTyping = (): void => {
    setTypingAt(null);
    onMistyped(null);
  };

  return (
    <Body heading={t('editor.time.heading')} error={error}>
      <ModeSwitch
        variant="soft"
        icon={typingAt ? 'swap-vertical' : 'keypad'}
        label={t(typingAt ? 'editor.time.turn' : 'editor.time.type')}
        onPress={typingAt ? stopTyping : () => setTypingAt('hour')}
      />
      {typingAt ? (
        <TimeFields
          time={time}
          startAt={typingAt}
          onChange={onChange}
          onMistyped={onMistyped}
          onDone={stopTyping}
        />
      ) : (
        <TimeWheels {...time} onChange={onChange} onType={setTypingAt} />
      )}
      {wait && !error ? (
        <Text variant="label" weight="medium" tone="accent" align="center">
          {wait}
        </Text>
      ) : null}
    </Body>
  );
});

const Body = styled(FormCard)`
  gap: ${({ theme }) => theme.space.xs}px;
`;

const ModeSwitch = styled(IconButton)`
  position: absolute;
  z-index: 1;
  top: 6px;
  right: 6px;
`;
