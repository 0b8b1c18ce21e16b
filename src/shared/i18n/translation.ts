import type * as en from './locales/en';

type Resources = typeof en;

type ExpandPluralKey<
  Key,
  PluralForm extends string,
> = Key extends `${infer Stem}_${'one' | 'other'}` ? `${Stem}_${PluralForm}` : Key;

/** The keys of the English `Source`, with each plural key in every `PluralForm`. */
type Translation<Source, PluralForm extends string> = {
  [Key in keyof Source as ExpandPluralKey<Key, PluralForm>]: Source[Key] extends string
    ? string
    : Translation<Source[Key], PluralForm>;
};

export type ArabicTranslation<Namespace extends keyof Resources> = Translation<
  Resources[Namespace],
  'zero' | 'one' | 'two' | 'few' | 'many' | 'other'
>;

export type HebrewTranslation<Namespace extends keyof Resources> = Translation<
  Resources[Namespace],
  'one' | 'two' | 'other'
>;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Resources;
  }
}
