export type FieldErrors<T> = { [Field in keyof T]?: string };

interface Parsed {
  error?: { issues: readonly { path: readonly PropertyKey[]; message: string }[] };
}

/** The first message for each field of a schema's `safeParse` result. */
export const fieldErrors = ({ error }: Parsed): Record<string, string | undefined> =>
  Object.fromEntries([...(error?.issues ?? [])].reverse().map(({ path, message }) => [path[0], message]));
