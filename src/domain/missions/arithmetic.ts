import { randomInteger, shuffled, type Random } from '../random';
import type { MissionConfigs } from './types';

type Level = MissionConfigs['arithmetic']['difficulty'];

export interface Question {
  text: string;
  answer: number;
}

export interface Quiz {
  difficulty: Level;
  question: Question;
  solved: number;
  mistakes: number;
  /** How the latest answer was judged. */
  verdict: 'right' | 'wrong' | null;
}

/** Enough for the largest answer, 99 × 99 + 99. */
const MAX_DIGITS = 4;

const SMALL = { min: 1, max: 20 };
const TEENS = { min: 11, max: 19 };
const TWO_DIGITS = { min: 10, max: 99 };

function easyQuestion(random: Random): Question {
  const a = randomInteger(SMALL, random);
  const b = randomInteger(SMALL, random);
  return random() < 0.5
    ? { text: `${Math.max(a, b)} − ${Math.min(a, b)}`, answer: Math.abs(a - b) }
    : { text: `${a} + ${b}`, answer: a + b };
}

function mediumQuestion(random: Random): Question {
  const a = randomInteger(TWO_DIGITS, random);
  if (random() < 0.5) {
    const teen = randomInteger(TEENS, random);
    return { text: shuffled([a, teen], random).join(' × '), answer: a * teen };
  }
  const b = randomInteger(TWO_DIGITS, random);
  const c = randomInteger(TWO_DIGITS, random);
  return { text: `${a} + ${b} + ${c}`, answer: a + b + c };
}

function hardQuestion(random: Random): Question {
  const a = randomInteger(TWO_DIGITS, random);
  const b = randomInteger(TWO_DIGITS, random);
  const c = randomInteger(TWO_DIGITS, random);
  return { text: `${a} × ${b} + ${c}`, answer: a * b + c };
}

const ASK = { easy: easyQuestion, medium: mediumQuestion, hard: hardQuestion };

function nextQuestion({ difficulty, question }: Quiz, random: Random): Question {
  const ask = ASK[difficulty];
  // The two fixed draws differ from each other, so the search ends whatever `random` gives.
  const fresh = [ask(random), ask(random), ask(() => 0.3)].find(
    ({ answer }) => answer !== question.answer,
  );
  return fresh ?? ask(() => 0.7);
}

export const startQuiz = (difficulty: Level, random: Random): Quiz => ({
  difficulty,
  question: ASK[difficulty](random),
  solved: 0,
  mistakes: 0,
  verdict: null,
});

/** Reduces typed text to a whole number without leading zeros. */
export const asEntry = (typed: string): string =>
  typed
    .replace(/\D/g, '')
    .replace(/^0+(?=\d)/, '')
    .slice(0, MAX_DIGITS);

/** An empty entry leaves the quiz as it is. Any other brings a different question. */
export function answerQuestion(quiz: Quiz, entry: string, random: Random): Quiz {
  if (entry === '') return quiz;
  const question = nextQuestion(quiz, random);
  return Number(entry) === quiz.question.answer
    ? { ...quiz, question, verdict: 'right', solved: quiz.solved + 1 }
    : { ...quiz, question, verdict: 'wrong', mistakes: quiz.mistakes + 1 };
}
