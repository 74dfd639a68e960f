import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, type ViewProps } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { Icon, type IconName } from './Icon';
import { groupRowLayout } from './RowGroup';
import { RowText } from './RowText';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props extends Pick<ViewProps, 'style' | 'testID'> {
  icon?: IconName;
  label: string;
  detail?: string;
  value?: string;
  tone?: 'plain' | 'danger';
  onPress?: () => void;
  /** In place of the chevron. */
  trailing?: ReactNode;
  busy?: boolean;
  disabled?: boolean;
}

export function GroupRow({
  icon,
  label,
  detail,
  value,
  tone = 'plain',
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} tone="quiet" />,
  busy = false,
  disabled = false,
  ...viewProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const { largeText } = useLayoutSize();
  const ink = tone === 'danger' ? 'error' : undefined;
  const content = (
    <>
      {icon && !largeText && <Icon name={icon} tone={ink} />}
      <RowText
        label={label}
        detail={largeText ? [value, detail].filter(Boolean).join('\n') : detail}
        tone={ink}
      />
      {value && !largeText ? (
        <Value variant="label" weight="regular" tone="quiet" align="right">
          {value}
        </Value>
      ) : null}
      {busy ? <ActivityIndicator aria-hidden color={colors.control} /> : trailing}
    </>
  );
  return onPress ? (
    <TappableRow onPress={onPress} disabled={disabled || busy} aria-busy={busy} {...viewProps}>
      {content}
    </TappableRow>
  ) : (
    <Row {...viewProps}>{content}</Row>
  );
}

const Row = styled.View`
  ${groupRowLayout}
`;

const TappableRow = styled(Tappable)`
  ${groupRowLayout}
`;

const Value = styled(Text)`
  max-width: 45%;
`;
