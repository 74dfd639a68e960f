import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Icon, type IconName } from './Icon';
import { RowText } from './RowText';
import { SwitchFace } from './SwitchFace';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Pick<TappableProps, 'style' | 'testID' | 'disabled'> {
  label: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ToggleRow({
  label,
  detail,
  icon,
  value,
  onChange,
  ...tappableProps
}: Props): ReactElement {
  return (
    <Row
      role="switch"
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={value}
      onPress={() => onChange(!value)}
      {...tappableProps}
    >
      {icon && <Icon name={icon} />}
      <RowText label={label} detail={detail} />
      <SwitchFace on={value} />
    </Row>
  );
}

const Row = styled(Tappable)`
  min-height: ${({ theme }) => theme.size.target}px;
  flex-direction: row;
  align-items: center;
  gap: 12px;
`;
