import { useRef, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { styled } from 'styled-components/native';
import { Shudder } from '../../../components/common/Shudder';
import { MissionFrame } from '../components/MissionFrame';
import { Remark } from '../components/Remark';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useHandler } from '../hooks/useHandler';
import type { MissionViewProps } from '../MissionViewProps';
import { AnswerField } from './AnswerField';
import { Keypad, KEYPAD_HEIGHT } from './Keypad';
import { Question } from './Question';
import { useQuiz } from './useQuiz';

export function ArithmeticMission(props: MissionViewProps<'arithmetic'>): ReactElement {
  const { t } = useTranslation();
  const { quiz, entry, write, submit } = useQuiz(props);
  const { question, solved: done, mistakes } = quiz;
  const total = props.config.questionCount;
  const field = useRef<ComponentRef<typeof TextInput>>(null);
  const addDigit = useHandler((digit: string) => write(entry + digit));
  const erase = useHandler(() => write(entry.slice(0, -1)));

  const verdict = entry === '' || done === total ? quiz.verdict : null;
  useAnnouncement(
    [
      t(`missions.arithmetic.${quiz.verdict ?? 'instruction'}`),
      t('missions.progress', { done, total }),
      question.text,
    ].join('\n'),
  );

  return (
    <KeyCatcher
      onKeyDown={({ nativeEvent }) => {
        // A click on the keypad takes the focus, and typing must go on working afterwards.
        if (/^(\d|Backspace)$/.test(nativeEvent.key)) field.current?.focus();
      }}
    >
      <MissionFrame
        anchor="bottom"
        progress={{ done, total, segments: total }}
        controlsHeight={KEYPAD_HEIGHT}
        prompt={
          <>
            <Question question={question} />
            <Shudder trigger={mistakes}>
              <AnswerField
                ref={field}
                entry={entry}
                verdict={verdict}
                onWrite={write}
                onSubmit={submit}
              />
            </Shudder>
            <Remark text={t(`missions.arithmetic.${verdict ?? 'instruction'}`)} verdict={verdict} />
          </>
        }
      >
        <Keypad onDigit={addDigit} onErase={erase} onSubmit={submit} />
      </MissionFrame>
    </KeyCatcher>
  );
}

const KeyCatcher = styled.View.attrs({ tabIndex: -1 })`
  flex: 1;
`;
