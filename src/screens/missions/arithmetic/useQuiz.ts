import { useState } from 'react';
import { answerQuestion, asEntry, startQuiz, type Quiz } from '../../../domain/missions/arithmetic';
import { useServices } from '../../../hooks/useRuntime';
import { useHandler } from '../hooks/useHandler';
import type { MissionViewProps } from '../MissionViewProps';

interface QuizPlay {
  quiz: Quiz;
  entry: string;
  /** Replaces the whole entry. */
  write: (text: string) => void;
  submit: () => void;
}

export function useQuiz({
  config,
  onInteract,
  onFail,
  onComplete,
}: MissionViewProps<'arithmetic'>): QuizPlay {
  const { random } = useServices();
  const [quiz, setQuiz] = useState(() => startQuiz(config.difficulty, random));
  const [entry, setEntry] = useState('');
  const finished = quiz.solved === config.questionCount;

  const write = useHandler((text: string) => {
    if (finished) return;
    setEntry(asEntry(text));
    onInteract();
  });

  const submit = useHandler(() => {
    if (finished) return;
    onInteract();
    const next = answerQuestion(quiz, entry, random);
    if (next.solved === config.questionCount) {
      // The last question stays on screen with its answer.
      setQuiz({ ...next, question: quiz.question });
      onComplete();
      return;
    }
    setQuiz(next);
    setEntry('');
    if (next.mistakes > quiz.mistakes) onFail('wrongAnswer');
  });

  return { quiz, entry, write, submit };
}
