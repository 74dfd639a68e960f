import { useState, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { css, styled } from 'styled-components/native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { Glider } from '../motion/Glider';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value> extends Pick<ViewProps, 'style'> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** For a choice within another. */
  minor?: boolean;
}

const INSET = 3;

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  minor = false,
  style,
}: Props<Value>): ReactElement {
  const { largeText: stacked } = useLayoutSize();
  const [trackWidth, setTrackWidth] = useState(0);
  const chosenIndex = options.findIndex((option) => option.value === value);
  const width = (trackWidth - 2 * INSET) / options.length;
  const slides = width > 0 && chosenIndex >= 0 && !stacked;

  return (
    <Track
      role="radiogroup"
      aria-label={label}
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
      style={style}
      $stacked={stacked}
    >
      {slides && (
        <Thumb $minor={minor} style={{ width }} to={{ translateX: chosenIndex * width }} />
      )}
      {options.map((option, index) => (
        <Segment
          key={option.value}
          role="radio"
          aria-checked={index === chosenIndex}
          onPress={() => onChange(option.value)}
          $stacked={stacked}
          $minor={minor}
          $filled={index === chosenIndex && !slides}
        >
          <Text
            variant="label"
            align="center"
            tone={index === chosenIndex && !minor ? 'onControl' : 'text'}
          >
            {option.label}
          </Text>
        </Segment>
      ))}
    </Track>
  );
}

const Track = styled.View<{ $stacked: boolean }>`
  flex-direction: ${({ $stacked }) => ($stacked ? 'column' : 'row')};
  padding: ${INSET}px;
  border-radius: ${({ theme }) => theme.radius.control + INSET}px;
  background-color: ${({ theme }) => theme.colors.well};
`;

const chosenLook = css<{ $minor: boolean }>`
  background-color: ${({ theme, $minor }) => ($minor ? theme.colors.card : theme.colors.control)};
  border-width: ${({ $minor }) => ($minor ? 1 : 0)}px;
  border-color: ${({ theme }) => theme.colors.outline};
`;

const Thumb = styled(Glider)<{ $minor: boolean }>`
  position: absolute;
  top: ${INSET}px;
  bottom: ${INSET}px;
  left: ${INSET}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  ${chosenLook}
`;

const Segment = styled(Tappable)<{ $stacked: boolean; $filled: boolean; $minor: boolean }>`
  ${({ $stacked }) => ($stacked ? '' : 'flex: 1;')}
  min-height: ${({ theme }) => theme.size.target}px;
  justify-content: center;
  padding: ${({ theme }) => theme.space.xs}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  ${({ $filled }) => $filled && chosenLook}
`;
