import type { TFunction } from 'i18next';
import type { englishCatalog } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishCatalog };
  }
}

export type Translate = TFunction;

type JapaneseKey<Key> = Key extends `${infer BaseKey}_${'one' | 'other'}` ? BaseKey : Key;

/**
 * The keys of an English catalog, with each `key_one` and `key_other` pair replaced by `key`.
 *
 * Hermes lacks `Intl.PluralRules`, so i18next applies the English rule to every language there. It resolves a key
 * without a suffix for any `count`, under either rule.
 */
export type JapaneseCatalog<English> = {
  [Key in keyof English as JapaneseKey<Key>]: English[Key] extends string ? string : JapaneseCatalog<English[Key]>;
};
