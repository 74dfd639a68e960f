import { memo, type ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Icon, type IconName } from '../../../components/common/Icon';
import { DancingBars } from './DancingBars';

interface Props {
  icon: IconName;
  selected: boolean;
  playing: boolean;
}

export const SoundDisc = memo(function SoundDisc({ icon, selected, playing }: Props): ReactElement {
  const tone = selected ? 'onControl' : 'accent';
  return (
    <Disc aria-hidden $selected={selected}>
      {playing ? <DancingBars tone={tone} /> : <Icon name={icon} tone={tone} />}
      {selected && (
        <Tick>
          <Icon name="checkmark-circle" size={20} tone="control" />
        </Tick>
      )}
    </Disc>
  );
});

const Disc = styled.View<{ $selected: boolean }>`
  width: 42px;
  height: 42px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme, $selected }) => theme.colors[$selected ? 'control' : 'well']};
`;

const Tick = styled.View`
  position: absolute;
  right: -6px;
  bottom: -5px;
  width: 20px;
  height: 20px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radius.round}px;
  background-color: ${({ theme }) => theme.colors.onControl};
`;
