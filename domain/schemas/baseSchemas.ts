import { number, type NumberSchema, string, type StringSchema } from 'yup';

import { formatInteger, truncateText } from '@/domain/text';

import { parseInteger } from './numberParsing';

export interface Bounds {
  min: number;
  max: number;
}

/** Control characters and lone surrogates, which SQLite on a phone truncates or corrupts. */
const UNSTORABLE_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}]/u;

/** Cuts unvalidated `text` to `maxLength` for a message, with U+FFFD for each hidden character. */
export function formatUnvalidatedText(text: string, maxLength: number): string {
  return truncateText(text, maxLength).split(UNSTORABLE_CHARACTER_PATTERN).join('\uFFFD');
}

/** An optional number that also accepts text, through `parseText`. Blank text is `undefined`. */
export function createNumberSchema<Value extends number = number>(
  parseText: (text: string) => number,
  typeMessage: string,
): NumberSchema<Value | undefined> {
  return number<Value>()
    .transform((_castValue, input: unknown) => {
      if (typeof input !== 'string') return input;
      return input.trim() === '' ? undefined : parseText(input);
    })
    .typeError(typeMessage);
}

/** A required integer within `bounds`. `subject` starts each message, as in "The start frame". */
export function createIntegerSchema(subject: string, { min, max }: Bounds): NumberSchema<number> {
  const typeMessage = `${subject} must be a whole number.`;
  const boundsMessage = `${subject} must be from ${formatInteger(min)} to ${formatInteger(max)}.`;
  return createNumberSchema(parseInteger, typeMessage)
    .required(`${subject} is missing.`)
    .integer(typeMessage)
    .min(min, boundsMessage)
    .max(max, boundsMessage);
}

/** Optional trimmed text. `subject` starts each message, as in "A label". */
export function createTextSchema(
  subject: string,
  maxLength: number,
  { isMultiline = false } = {},
): StringSchema {
  return string()
    .transform((_castValue, input: unknown) =>
      typeof input === 'string' ? input.replace(/\r\n?/g, '\n').trim() : input,
    )
    .typeError(`${subject} must be text.`)
    .max(maxLength, `${subject} can have at most ${maxLength} characters.`)
    .test(
      'storable-characters',
      `${subject} can’t contain ${isMultiline ? 'tabs' : 'tabs, line breaks'} or other hidden characters.`,
      (text) =>
        !text ||
        !UNSTORABLE_CHARACTER_PATTERN.test(isMultiline ? text.replaceAll('\n', ' ') : text),
    );
}
