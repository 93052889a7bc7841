// Hermes lacks these, so a screen that leans on one must fail here too.
for (const name of ['RelativeTimeFormat', 'ListFormat', 'PluralRules', 'Locale']) delete Intl[name];
