import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { Segments } from '../../../components/common/Segments';
import { twoDigits } from '../../../domain/time/calendar';
import type { TimeOfDay } from '../../../domain/time/types';
import { useFormat } from '../../../hooks/useFormat';
import type { ColorToken } from '../../../theme/theme';
import { useTypeStyle } from '../../../theme/typography';
import type { ChangeDraft } from '../hooks/useDraft';
import { hourText, inHalfOfDay, isAfternoon } from '../logic/hours';
import {
  NOTHING_TYPED,
  isWholeHour,
  readTypedPart,
  type TimePart,
  type TypedTime,
} from '../logic/typedTime';
import { Colon } from './Colon';
import { WHEEL_HEIGHT } from './WheelRow';

interface Props {
  time: TimeOfDay;
  startAt: TimePart;
  onChange: ChangeDraft;
  onMistyped: (part: TimePart | null) => void;
  onDone: () => void;
}

const PARTS = ['hour', 'minute'] as const;

export function TimeFields({ time, startAt, onChange, onMistyped, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, mode } = useTheme();
  const { uses24Hours } = useFormat();
  // iOS sets a one-line field's text off center when it has a line height.
  const typeStyle = { ...useTypeStyle('clock'), lineHeight: undefined };
  const [typed, setTyped] = useState(NOTHING_TYPED);
  const [focused, setFocused] = useState<TimePart | null>(startAt);
  const shown = { hour: hourText(time.hour, uses24Hours), minute: twoDigits(time.minute) };
  const [beforeTyping, setBeforeTyping] = useState<TypedTime>(shown);
  const minuteRef = useRef<ComponentRef<typeof TextInput>>(null);

  const isWrong = (part: TimePart, text: string): boolean =>
    readTypedPart(part, text, time, uses24Hours) === null;
  const firstWrong = (texts: TypedTime): TimePart | null =>
    PARTS.find((part) => isWrong(part, texts[part])) ?? null;

  const type = (part: TimePart, text: string): void => {
    const texts = { ...typed, [part]: text };
    // "25" must not leave the "2" behind that it began with.
    const meant = text === '' || isWrong(part, text) ? beforeTyping[part] : text;
    const value = readTypedPart(part, meant, time, uses24Hours);
    setTyped(texts);
    onMistyped(firstWrong(texts));
    if (value !== null) onChange({ [part]: value });
  };

  // A field empties when it is focused, and shows its value as a placeholder to be typed over.
  const fieldProps = (part: TimePart): TextInputProps & { $border: ColorToken } => {
    const wrong = isWrong(part, typed[part]);
    return {
      'aria-label': t(`editor.time.${part}`),
      value: focused === part || wrong ? typed[part] : shown[part],
      placeholder: shown[part],
      placeholderTextColor: colors.outline,
      cursorColor: colors.control,
      keyboardAppearance: mode === 'night' ? 'dark' : 'light',
      inputMode: 'numeric',
      maxLength: 2,
      maxFontSizeMultiplier: 1.3,
      autoComplete: 'off',
      autoFocus: startAt === part,
      submitBehavior: 'submit',
      onFocus: () => {
        setFocused(part);
        setBeforeTyping(shown);
        if (!wrong) setTyped((before) => ({ ...before, [part]: '' }));
      },
      onBlur: () => setFocused((before) => (before === part ? null : before)),
      style: typeStyle,
      $border: wrong ? 'error' : focused === part ? 'control' : 'divider',
    };
  };

  return (
    <Middle>
      <Line>
        <Digits
          {...fieldProps('hour')}
          enterKeyHint="next"
          onChangeText={(text) => {
            type('hour', text);
            if (isWholeHour(text, uses24Hours)) minuteRef.current?.focus();
          }}
          onSubmitEditing={() => minuteRef.current?.focus()}
        />
        <Colon />
        <Digits
          ref={minuteRef}
          {...fieldProps('minute')}
          enterKeyHint="done"
          // Someone who types "7:30" has reached this field by the time of the colon.
          onChangeText={(text) => type('minute', text.replace(/^[:.]/, ''))}
          onSubmitEditing={() => firstWrong(typed) ?? onDone()}
        />
      </Line>
      {!uses24Hours && (
        <Segments
          label={t('editor.time.period')}
          options={(['am', 'pm'] as const).map((value) => ({ value, label: t(`common.${value}`) }))}
          value={isAfternoon(time.hour) ? 'pm' : 'am'}
          onChange={(half) => onChange({ hour: inHalfOfDay(time.hour, half === 'pm') })}
        />
      )}
    </Middle>
  );
}

const Middle = styled.View`
  min-height: ${WHEEL_HEIGHT}px;
  align-self: center;
  justify-content: center;
  gap: ${({ theme }) => theme.space.md}px;
`;

const Line = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.sm}px;
`;

const Digits = styled(TextInput)<{ $border: ColorToken }>`
  width: 96px;
  height: 76px;
  padding: 0;
  text-align: center;
  border-width: 2px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  border-color: ${({ theme, $border }) => theme.colors[$border]};
  outline-style: solid;
  outline-width: 0;
  background-color: ${({ theme }) => theme.colors.field};
  color: ${({ theme }) => theme.colors.text};
`;
