import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { answerQuestion, asEntry, startQuiz } from '../../../src/domain/missions/arithmetic';
import { seededRandom } from '../../support/seededRandom';
import { solveQuestion } from '../../support/solveQuestion';

const DIFFICULTIES = ['easy', 'medium', 'hard'];

function sample(difficulty) {
  const random = seededRandom(7);
  const questions = Array.from({ length: 5000 }, () => startQuiz(difficulty, random).question);
  const operands = questions.flatMap(({ text }) => text.match(/\d+/g).map(Number));
  const forms = new Set(questions.map(({ text }) => text.replace(/\d+/g, 'n')));
  return { questions, forms, range: [Math.min(...operands), Math.max(...operands)] };
}

describe('arithmetic questions', () => {
  it.each([
    ['easy', ['n + n', 'n − n'], [1, 20]],
    ['medium', ['n × n', 'n + n + n'], [10, 99]],
    ['hard', ['n × n + n'], [10, 99]],
  ])(
    'keep to the forms and operands of %s, with answers that can be typed',
    (difficulty, allowed, bounds) => {
      const { questions, forms, range } = sample(difficulty);
      expect(forms).toEqual(new Set(allowed));
      expect(range).toEqual(bounds);
      expect(questions.filter(({ text, answer }) => solveQuestion(text) !== answer)).toEqual([]);
      expect(questions.filter(({ answer }) => asEntry(`${answer}`) !== `${answer}`)).toEqual([]);
    },
  );

  it('have a factor from 11 to 19 in every medium product', () => {
    const products = sample('medium').questions.filter(({ text }) => text.includes('×'));
    expect(products.filter(({ text }) => !/\b1[1-9]\b/.test(text))).toEqual([]);
  });

  it.each([
    ['easy', 0.3, '7 − 7', '0'],
    ['hard', 0.9999, '99 × 99 + 99', '9900'],
  ])('accept the most extreme %s answer', (difficulty, draw, text, typed) => {
    const quiz = startQuiz(difficulty, () => draw);
    expect(quiz.question.text).toBe(text);
    expect(answerQuestion(quiz, asEntry(typed), () => draw)).toMatchObject({
      solved: 1,
      mistakes: 0,
    });
  });
});

describe('answering', () => {
  const randoms = fc.oneof(
    fc.integer().map(seededRandom),
    fc.nat(99).map((stuckAt) => () => stuckAt / 100),
  );

  it('keeps right answers through wrong ones, and never asks the same twice running', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...DIFFICULTIES),
        fc.array(fc.boolean()),
        randoms,
        (difficulty, tries, random) => {
          let quiz = startQuiz(difficulty, random);
          for (const right of tries) {
            const { answer } = quiz.question;
            quiz = answerQuestion(quiz, `${right ? answer : answer + 1}`, random);
            expect(quiz.verdict).toBe(right ? 'right' : 'wrong');
            expect(quiz.question.answer).not.toBe(answer);
          }
          const solved = tries.filter(Boolean).length;
          expect(quiz).toMatchObject({ solved, mistakes: tries.length - solved });
        },
      ),
    );
  });

  it('ignores an empty answer, even where the answer is 0', () => {
    const quiz = startQuiz('easy', () => 0.3);
    expect(answerQuestion(quiz, '', seededRandom(1))).toBe(quiz);
  });

  it.each([
    ['007', '7'],
    ['00', '0'],
    ['1,250', '1250'],
    ['123456', '1234'],
    ['-x', ''],
  ])('reads %j as %j', (typed, entry) => {
    expect(asEntry(typed)).toBe(entry);
  });
});
