import type { en } from "./locales/en"

type TranslatedGroup<Group, ExtraCategory extends string> = {
  [
    Key in keyof Group as Key extends `${infer Base}_other` ? Key | `${Base}_${ExtraCategory}` : Key
  ]: Group[Key] extends string ? string : TranslatedGroup<Group[Key], ExtraCategory>
}

/**
 * Every English key, with any text. `ExtraCategory` lists the language's CLDR plural categories
 * other than "one" and "other".
 */
export type Translation<ExtraCategory extends string = never> = TranslatedGroup<
  typeof en,
  ExtraCategory
>
