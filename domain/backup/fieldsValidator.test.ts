import { object } from 'yup';

import { LIMIT_MESSAGES } from '@/domain/limitMessages';
import { LIMITS } from '@/domain/limits';
import { createExposureLengthSchema, startFrameSchema } from '@/domain/schemas/fieldSchemas';

import { createFieldsValidator } from './fieldsValidator';

it('checks a length again when it recurs with another start frame', () => {
  const validateFields = createFieldsValidator(
    object({ startFrame: startFrameSchema, length: createExposureLengthSchema() }),
  );

  const errors = [1, LIMITS.endFrame].map(
    (startFrame) => validateFields({ startFrame, length: 2 }).errors,
  );

  expect(errors).toEqual([[], [LIMIT_MESSAGES.endFrame]]);
});
