/** Letters and a suffix that only Turkish and Azerbaijani names have. */
const TURKISH_NAME_PATTERN = /[ğĞıİ]|spor\b/;

/** Two upper-case letters. A Turkish name keeps its dotted İ in every `locale`. */
export function getClubInitials(name: string, locale: string): string {
  const words = name.split(/[\s-]+/).filter((word) => word.length > 2);
  const [firstWord = name] = words;
  const letters =
    words.length > 1
      ? [firstWord, ...words.slice(-1)].map(([letter]) => letter)
      : Array.from(firstWord).slice(0, 2);
  return letters.join('').toLocaleUpperCase(TURKISH_NAME_PATTERN.test(name) ? 'tr' : locale);
}
