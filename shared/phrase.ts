export const languages = ['en', 'mr', 'hi'] as const;
export type Language = (typeof languages)[number];

/** One piece of text in every language. `{name}` marks a blank that `say` fills. */
export type Phrase = Readonly<Record<Language, string>>;

type BlankNames<Text extends string> = Text extends `${string}{${infer Name}}${infer Rest}`
  ? Name | BlankNames<Rest>
  : never;

/** The arguments that a phrase needs after itself: its blanks' values, or nothing. */
export type Blanks<P extends Phrase> = [BlankNames<P['en']>] extends [never]
  ? []
  : [values: Readonly<Record<BlankNames<P['en']>, string | number>>];

/** Declares a catalogue. A missing language, or a blank left unfilled at the call, fails the type check. */
export const phrases = <const Catalogue extends Record<string, Phrase>>(catalogue: Catalogue): Catalogue =>
  catalogue;

export function say<P extends Phrase>(language: Language, phrase: P, ...[values]: Blanks<P>): string {
  const filling: Readonly<Record<string, string | number>> | undefined = values;
  const text = phrase[language];
  return filling ? text.replace(/\{(\w+)\}/g, (blank, name: string) => String(filling[name] ?? blank)) : text;
}

/** Builds a phrase for text that is made before its reader's language is known. */
export const inEveryLanguage = (write: (language: Language) => string): Phrase => ({
  en: write('en'),
  mr: write('mr'),
  hi: write('hi'),
});

export const fill = <P extends Phrase>(phrase: P, ...blanks: Blanks<P>): Phrase =>
  inEveryLanguage((language) => say(language, phrase, ...blanks));

/** The language that a tag such as `mr-IN`, or an Accept-Language header, puts first. */
export const languageOf = (tag: string | undefined): Language =>
  languages.find((language) => tag?.toLowerCase().split(/[-_,;]/, 1)[0] === language) ?? 'en';
