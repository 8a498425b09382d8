import type { Translate } from './catalog';
import { validation } from './en/validation';

function isValidationKey(key: string): key is keyof typeof validation {
  return Object.hasOwn(validation, key);
}

/**
 * `message` is `key` or `key:argument`, and the argument may contain colons.
 * Any other message, such as a valibot default, becomes a general one.
 */
export function translateValidationMessage(t: Translate, message: string): string {
  const [key = '', ...argumentParts] = message.split(':');
  return isValidationKey(key) ? t(`validation.${key}`, { argument: argumentParts.join(':') }) : t('validation.invalid');
}
