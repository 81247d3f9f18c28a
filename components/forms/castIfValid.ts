import attempt from 'lodash/attempt';
import isError from 'lodash/isError';

/** Returns `value` cast by the yup `schema`, or null while it is invalid. For live previews. */
export function castIfValid<Result>(
  schema: { validateSync: (value: unknown) => Result },
  value: unknown,
): Result | null {
  const result = attempt(() => schema.validateSync(value));
  return isError(result) ? null : result;
}
