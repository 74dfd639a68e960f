import { BLANK_BOOKS, type Books } from './books';

/** Changes under one topic are saved in order, so losing one loses all that came after it. */
export type Topic = 'alarms' | 'extras' | 'snoozes' | 'missions' | 'reports' | 'everything';

interface Possibility {
  books: Books;
  /** The topics in which this one lacks a change that the running app has made. */
  lost: readonly Topic[];
}

export type Doubt = ReturnType<typeof createDoubt>;

/**
 * Until the app has acknowledged a change, a kill may leave it made or not made, but never half.
 * So the books are kept in every version that could be true, and the app must match one of them.
 */
export function createDoubt() {
  let possibilities: Possibility[] = [{ books: BLANK_BOOKS, lost: [] }];

  return {
    /** The version with every change in it comes first. */
    all: () => possibilities.map(({ books }) => books),
    /** The versions that the running app may hold. */
    current: () => possibilities.filter(({ lost }) => lost.length === 0).map(({ books }) => books),
    isSettled: () => possibilities.length === 1,

    attempt(topic: Topic, change: (books: Books) => Books) {
      possibilities = possibilities.flatMap(({ books, lost }) =>
        lost.includes(topic)
          ? [{ books, lost }]
          : [
              { books: change(books), lost },
              { books, lost: [...lost, topic] },
            ],
      );
    },

    /** Enters what is true whichever way the doubt goes. */
    note(fact: (books: Books) => Books) {
      possibilities = possibilities.map(({ books, lost }) => ({ books: fact(books), lost }));
    },

    /** The app died, or said that a change failed: it may now hold any version. */
    widen(topic?: Topic) {
      possibilities = possibilities.map(({ books, lost }) => ({
        books,
        lost: topic ? lost.filter((each) => each !== topic) : [],
      }));
    },

    narrowTo(matching: readonly Books[], acknowledged: boolean) {
      possibilities = acknowledged
        ? [{ books: matching[0]!, lost: [] }]
        : possibilities.filter(({ books, lost }) => lost.length > 0 || matching.includes(books));
    },
  };
}
