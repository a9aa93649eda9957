import type * as english from "./en";

export type Language = "en" | "zh-Hans";

type Messages = typeof english;

/** Chinese has a single plural form, so `_one` keys are left out. */
type Translated<Source> = {
  [Key in keyof Source as Key extends `${string}_one` ? never : Key]: Source[Key] extends string
    ? string
    : Translated<Source[Key]>;
};

/** Requires a translation of every English message in `Section`. */
export type Translation<Section extends keyof Messages> = Translated<Messages[Section]>;

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}
