/** Deletes the built-ins that Node has and Hermes lacks, so that code which needs one fails. */
export function removeBuiltInsMissingInHermes() {
  delete Intl.DisplayNames;
  delete Intl.ListFormat;
  delete Intl.Locale;
  delete Intl.PluralRules;
  delete Intl.RelativeTimeFormat;
  delete Intl.Segmenter;
  delete Intl.NumberFormat.prototype.formatToParts;
  delete Array.prototype.toSorted;
}
