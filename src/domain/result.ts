/** Why something was refused. The screens put it into words. */
export interface Refusal<Code extends string = string> {
  code: Code;
  field?: string;
}

export type Result<Value, Code extends string = string> =
  { ok: true; value: Value } | { ok: false; error: Refusal<Code> };

export const accept = <Value>(value: Value): Result<Value, never> => ({ ok: true, value });

export const refuse = <Code extends string>(code: Code, field?: string): Result<never, Code> => ({
  ok: false,
  error: { code, field },
});
