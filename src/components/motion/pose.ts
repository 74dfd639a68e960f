/** Transforms apply in the order in which they are written. */
export type Pose<Value = number> = Partial<
  Record<'opacity' | 'translateX' | 'translateY' | 'scale' | 'scaleX' | 'scaleY', Value>
>;

export const mapPose = <From, To>(pose: Pose<From>, change: (value: From) => To): Pose<To> =>
  Object.fromEntries(Object.entries(pose).map(([name, value]) => [name, change(value)]));

export function styleOfPose<Value>({ opacity, ...moves }: Pose<Value>): object {
  const transform = Object.entries(moves).map(([name, value]) => ({ [name]: value }));
  return { ...(opacity !== undefined && { opacity }), ...(transform.length > 0 && { transform }) };
}
