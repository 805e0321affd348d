export type Result<Value, Failure = unknown> = { ok: true; value: Value } | { ok: false; error: Failure };

/** Runs `operation` and returns its value, or whatever it throws or rejects with. */
export async function captureResult<Value>(operation: () => Value | Promise<Value>): Promise<Result<Value>> {
  try {
    return { ok: true, value: await operation() };
  } catch (error) {
    return { ok: false, error };
  }
}
