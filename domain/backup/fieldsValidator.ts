import memoize from 'lodash/memoize';
import { type AnyObjectSchema, type Schema, ValidationError } from 'yup';

type Fields = Readonly<Record<string, unknown>>;

interface Validation<Value> {
  /** Meaningful only when `errors` is empty. */
  value: Value;
  errors: readonly string[];
}

function createFieldValidator(
  schema: AnyObjectSchema,
  fieldName: string,
): (value: unknown, earlierFields: Fields) => Validation<unknown> {
  const field = schema.fields[fieldName] as Schema<unknown>;
  const siblingName = field.meta()?.siblingName as string | undefined;
  const options = { abortEarly: false, disableStackTrace: true };

  function validateField(value: unknown, siblingValue?: unknown): Validation<unknown> {
    try {
      const castValue: unknown = siblingName
        ? schema.validateSyncAt(
            fieldName,
            { [siblingName]: siblingValue, [fieldName]: value },
            options,
          )
        : field.validateSync(value, options);
      return { value: castValue, errors: [] };
    } catch (error) {
      if (ValidationError.isError(error)) return { value, errors: error.errors };
      throw error;
    }
  }

  if (!siblingName) return memoize((value: unknown) => validateField(value));
  const getPairValidator = memoize((value: unknown) =>
    memoize((siblingValue: unknown) => validateField(value, siblingValue)),
  );
  return (value, earlierFields) => getPairValidator(value)(earlierFields[siblingName]);
}

/**
 * Returns a function that validates and casts the fields of `schema`, and ignores any others. Most
 * values recur throughout a backup, so yup checks each distinct value of a field only once. A field
 * whose rule reads an earlier field declares `meta({ siblingName })`, and is checked once per pair.
 */
export function createFieldsValidator(
  schema: AnyObjectSchema,
): (fields: Fields) => Validation<Fields> {
  const validators = Object.keys(schema.fields).map((fieldName) => ({
    fieldName,
    validateField: createFieldValidator(schema, fieldName),
  }));
  return (fields) => {
    const record: Record<string, unknown> = {};
    let errors: readonly string[] = [];
    for (const { fieldName, validateField } of validators) {
      const validation = validateField(fields[fieldName], record);
      record[fieldName] = validation.value;
      if (validation.errors.length > 0) errors = errors.concat(validation.errors);
    }
    return { value: record, errors };
  };
}
