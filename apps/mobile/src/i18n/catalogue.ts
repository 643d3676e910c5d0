import type { en } from './en';

type Reworded<Texts> = {
  [Key in keyof Texts]: Texts[Key] extends string ? string : Reworded<Texts[Key]>;
};

/** The English catalogue's keys. A translation that lacks one, or adds one, does not compile. */
export type Catalogue = Reworded<typeof en>;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}
