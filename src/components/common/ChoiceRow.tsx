import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Icon } from './Icon';
import { groupRowLayout } from './RowGroup';
import { RowText } from './RowText';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  detail?: string;
  selected: boolean;
  onPress: () => void;
}

export function ChoiceRow({ label, detail, selected, onPress }: Props): ReactElement {
  return (
    <Row
      role="radio"
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-checked={selected}
      onPress={onPress}
    >
      <RowText label={label} detail={detail} />
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        tone={selected ? 'control' : 'outline'}
      />
    </Row>
  );
}

const Row = styled(Tappable)`
  ${groupRowLayout}
`;
