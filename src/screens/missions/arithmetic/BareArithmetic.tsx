import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from 'react-native';
import { styled, css } from 'styled-components/native';
import type { MissionViewProps } from '../MissionViewProps';
import { useQuiz } from './useQuiz';

/**
 * The last resort, for when Arithmetic's own screen crashes too. It shares no component with the
 * other missions, so that whatever broke them cannot leave an alarm that nobody can stop.
 */
export function BareArithmetic(props: MissionViewProps<'arithmetic'>): ReactElement {
  const { t } = useTranslation();
  const { quiz, entry, write, submit } = useQuiz(props);
  return (
    <Column keyboardShouldPersistTaps="always">
      <Line>{t('missions.notes.crashed')}</Line>
      <Line>
        {t('missions.progress', { done: quiz.solved, total: props.config.questionCount })}
      </Line>
      <Sum testID="question" aria-live="polite">
        {quiz.question.text}
      </Sum>
      <Answer
        aria-label={t('missions.arithmetic.answer')}
        value={entry}
        onChangeText={write}
        onSubmitEditing={submit}
        inputMode="numeric"
        autoFocus
      />
      <Button
        title={t('missions.arithmetic.submit')}
        accessibilityLabel={t('missions.arithmetic.submit')}
        onPress={submit}
      />
    </Column>
  );
}

const lettering = css`
  margin-bottom: ${({ theme }) => theme.space.sm}px;
  text-align: center;
  color: ${({ theme }) => theme.colors.text};
`;

const Column = styled.ScrollView`
  padding: ${({ theme }) => theme.space.md}px;
`;

const Line = styled.Text`
  ${lettering}
`;

const Sum = styled.Text`
  ${lettering}
  font-size: 32px;
`;

const Answer = styled.TextInput`
  ${lettering}
  min-height: ${({ theme }) => theme.size.target}px;
  font-size: 32px;
  background-color: ${({ theme }) => theme.colors.card};
`;
