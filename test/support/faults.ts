/** Makes the calls of one kind fail on a test's demand. */
export function createFaults<Args extends unknown[] = []>(name: string) {
  let fails: (...args: Args) => boolean = () => false;
  return {
    failWhen(condition: (...args: Args) => boolean) {
      fails = condition;
    },
    failAlways() {
      fails = () => true;
    },
    failNext(times = 1) {
      fails = () => times-- > 0;
    },
    heal() {
      fails = () => false;
    },
    check(...args: Args) {
      if (fails(...args)) throw new Error(`${name} failed, as the test asked`);
    },
  };
}
