import { memo, type ReactElement } from 'react';
import { Icon, type IconName } from '../../../components/common/Icon';
import { Flourish } from '../../../components/motion/Flourish';

interface Props {
  icon: IconName;
  color: string;
  count: number;
  reach: number;
  duration?: number;
}

const FLIGHT = { opacity: [0, 1, 1, 1, 0.6, 0], scale: [0.1, 0.35, 0.72, 0.9, 0.97, 1] };

/** A ring of sparks that flies apart once, from its parent's center. */
export const Burst = memo(function Burst({
  icon,
  color,
  count,
  reach,
  duration = 560,
}: Props): ReactElement {
  const spark = reach * 0.36;
  return (
    <Flourish
      routine={{ frames: FLIGHT, duration }}
      style={{ position: 'absolute', width: 2 * reach + spark, height: 2 * reach + spark }}
    >
      {Array.from({ length: count }, (_, index) => {
        const angle = 0.5 + (2 * Math.PI * index) / count;
        const place = { left: reach * (1 + Math.cos(angle)), top: reach * (1 + Math.sin(angle)) };
        return (
          <Icon
            key={index}
            name={icon}
            color={color}
            size={spark}
            style={{ position: 'absolute', ...place }}
          />
        );
      })}
    </Flourish>
  );
});
