import { memo, type ReactElement } from 'react';
import { Animated } from 'react-native';
import { Icon, type IconName } from '../../../components/common/Icon';
import { keyframes, useFlourish } from '../hooks/useFlourish';

interface Props {
  icon: IconName;
  color: string;
  count: number;
  reach: number;
  duration?: number;
}

/** A ring of sparks that flies apart once, from its parent's center. */
export const Burst = memo(function Burst({
  icon,
  color,
  count,
  reach,
  duration = 560,
}: Props): ReactElement {
  const phase = useFlourish(true, duration);
  const spark = reach * 0.36;
  return (
    <Animated.View
      style={{
        position: 'absolute',
        width: 2 * reach + spark,
        height: 2 * reach + spark,
        opacity: keyframes(phase, [0, 1, 1, 1, 0.6, 0]),
        transform: [{ scale: keyframes(phase, [0.1, 0.35, 0.72, 0.9, 0.97, 1]) }],
      }}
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
    </Animated.View>
  );
});
