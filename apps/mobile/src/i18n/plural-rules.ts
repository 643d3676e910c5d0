// Hermes has no Intl.PluralRules. Without it, i18next applies English rules to every language.
import 'intl-pluralrules';
