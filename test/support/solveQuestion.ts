/** Works out a question as it is shown, such as "12 × 13 + 7", without the app's rules. */
export const solveQuestion = (text: string): number =>
  text
    .replaceAll('− ', '+ -')
    .split('+')
    .map((term) => term.split('×').reduce((product, factor) => product * Number(factor), 1))
    .reduce((sum, term) => sum + term);
