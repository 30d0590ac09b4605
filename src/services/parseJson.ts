/** Returns undefined if `text` is absent, is not JSON or fails `schema`. */
export function parseJson<Value>(
  text: string | undefined,
  schema: { parse(data: unknown): Value },
): Value | undefined {
  try {
    return text === undefined ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
