import { memo, type ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: 'plain' | 'soft' | 'solid';
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  variant = 'plain',
  ...tappableProps
}: Props): ReactElement {
  return (
    <Target aria-label={label} {...tappableProps}>
      {variant === 'plain' ? (
        <Icon name={icon} size={22} />
      ) : (
        <IconDisc icon={icon} size={38} tone={variant === 'solid' ? 'solid' : 'plain'} />
      )}
    </Target>
  );
});

const Target = styled(Tappable)`
  width: ${({ theme }) => theme.size.target}px;
  height: ${({ theme }) => theme.size.target}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radius.round}px;
`;
