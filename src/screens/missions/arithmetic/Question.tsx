import { memo, type ReactElement } from 'react';
import { Text } from '../../../components/common/Text';
import { Flourish } from '../../../components/motion/Flourish';
import type { Routine } from '../../../components/motion/routine';
import type { Quiz } from '../../../domain/missions/arithmetic';
import { DURATION } from '../../../theme/motion';
import { useMissionLayout } from '../hooks/useMissionLayout';

type Props = Pick<Quiz, 'question'>;

/** The longest question, "88 × 88 + 88", is about this many times as wide as its type is high. */
const QUESTION_EMS = 6.8;
const ARRIVAL: Routine = { frames: { scale: [0.86, 1, 1.02, 1] }, duration: DURATION.normal };

export const Question = memo(function Question({ question }: Props): ReactElement {
  const fontSize = Math.round(useMissionLayout().controlsWidth / QUESTION_EMS);
  return (
    <Flourish routine={ARRIVAL} cue={question}>
      <Text
        testID="question"
        variant="clock"
        weight="bold"
        align="center"
        tabular={false}
        // It is as large as the screen's width allows already.
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.2) }}
      >
        {question.text}
      </Text>
    </Flourish>
  );
});
