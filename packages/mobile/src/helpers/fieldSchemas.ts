// Validation rules that several forms share.

import type { TFunction } from 'i18next';
import { string, type StringSchema } from 'yup';

import { countCharacters } from './text';

export function buildRequiredTextSchema(
  maxLength: number,
  requiredMessage: string,
  t: TFunction
): StringSchema<string> {
  return string()
    .trim()
    .required(requiredMessage)
    .test({
      message: t('common.tooLong', { maxLength }),
      test: text => countCharacters(text) <= maxLength,
    });
}
