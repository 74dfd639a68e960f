import type { Services } from '../../src/services/types/Services';

type Call = (...args: unknown[]) => unknown;
type Device = Record<string, unknown>;

const never = () => new Promise<never>(() => {});

const mapValues = <Shape extends object>(
  shape: Shape,
  change: (value: unknown, name: keyof Shape) => unknown,
) =>
  Object.fromEntries(
    Object.entries(shape).map(([name, value]) => [name, change(value, name as keyof Shape)]),
  ) as Shape;

/**
 * The services as one run of the app sees them. A test cannot stop JavaScript, so a killed run is
 * cut off instead: what it awaits never comes, and what it still calls reaches only `nowhere`.
 */
export function createAppProcess(phone: Services, nowhere: Services) {
  let alive = true;

  const whileAlive = (answer: Promise<unknown>) =>
    answer.then(
      (value) => (alive ? value : never()),
      (error) => (alive ? Promise.reject(error) : never()),
    );

  function connect(real: unknown, spare: unknown): unknown {
    if (typeof real === 'function') return () => ((alive ? real : spare) as Call)();
    return mapValues(real as Device, (member, name) => {
      if (typeof member !== 'function') return member;
      return (...args: unknown[]) => {
        // Looked up at each call, so that a test can replace or spy on a stand-in's method.
        const answer = (((alive ? real : spare) as Device)[name] as Call)(...args);
        return answer instanceof Promise ? whileAlive(answer) : answer;
      };
    });
  }

  return {
    services: mapValues(phone, (real, name) => connect(real, nowhere[name])),
    kill() {
      alive = false;
    },
  };
}
