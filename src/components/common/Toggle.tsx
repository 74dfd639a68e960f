import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { SwitchFace } from './SwitchFace';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Pick<TappableProps, 'style' | 'testID' | 'disabled'> {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, value, onChange, ...tappableProps }: Props): ReactElement {
  return (
    <Target
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      {...tappableProps}
    >
      <SwitchFace on={value} />
    </Target>
  );
}

const Target = styled(Tappable)`
  min-height: ${({ theme }) => theme.size.target}px;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radius.card}px;
`;
