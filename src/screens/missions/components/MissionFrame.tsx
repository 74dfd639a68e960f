import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { styled } from 'styled-components/native';
import type { Bounds } from '../../../domain/bounds';
import { useMissionLayout } from '../hooks/useMissionLayout';
import { useMissionRun } from '../hooks/useMissionRun';
import { useWayOut } from '../hooks/useWayOut';
import { FallbackNote } from './FallbackNote';
import { MissionHeader, type MissionProgress } from './MissionHeader';
import { WayOut } from './WayOut';

interface Props {
  progress?: MissionProgress;
  /** What to look at. */
  prompt: ReactNode;
  /** What to work with. */
  children: ReactNode;
  /** The controls take as much of this as the screen can spare. */
  controlsHeight?: Bounds;
  /** Keys belong under the thumb, and a board in the middle. */
  anchor: 'middle' | 'bottom';
}

/** The layout of every mission. It scrolls only where large text leaves no other choice. */
export function MissionFrame({
  progress,
  prompt,
  children,
  controlsHeight,
  anchor,
}: Props): ReactElement {
  const { mission, reason } = useMissionRun();
  const { sideways, controlsWidth, gap, paddingHorizontal, paddingVertical } = useMissionLayout();
  const wayOut = useWayOut(progress?.done);
  const exit = wayOut && <WayOut {...wayOut} />;
  const centered = anchor === 'middle' && !sideways;

  const controlsSize: ViewStyle | undefined = sideways
    ? { width: controlsWidth, minHeight: controlsHeight?.min, justifyContent: 'center' }
    : controlsHeight && { height: controlsHeight.min, maxHeight: controlsHeight.max, flexGrow: 12 };

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="always"
      testID={`mission-${mission.type}`}
      contentContainerStyle={{
        flexGrow: 1,
        flexDirection: sideways ? 'row' : 'column',
        rowGap: gap,
        columnGap: paddingHorizontal,
        paddingHorizontal,
        paddingVertical,
      }}
    >
      <View style={[sideways ? { flex: 1 } : { flexGrow: 1 }, { gap }]}>
        <MissionHeader mission={mission} {...progress} />
        {reason && <FallbackNote reason={reason} />}
        <Prompt style={{ gap, justifyContent: centered ? 'flex-end' : 'center' }}>{prompt}</Prompt>
        {sideways && exit}
      </View>
      <View style={controlsSize}>{children}</View>
      {centered && <Foot>{exit}</Foot>}
    </ScrollView>
  );
}

const Prompt = styled.View`
  flex-grow: 1;
`;

const Foot = styled.View`
  flex-grow: 1.4;
  justify-content: flex-end;
`;
