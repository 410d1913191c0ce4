import { getCountryDataList } from 'countries-list';
import { compact } from '@/domain/search/normalise';

const LANGUAGES = ['ar', 'ru', 'pt', 'es', 'fr', 'de', 'en'];

const keyOf = (name: string) => compact(name.replace(/\b(the|and)\b(?= )/gi, ''));

function codesByName(): Map<string, string> {
  const namers = LANGUAGES.flatMap((language) =>
    (['short', 'long'] as const).map(
      (style) => new Intl.DisplayNames(language, { type: 'region', style }),
    ),
  );
  const list = getCountryDataList();
  const names = [
    ...namers.flatMap((namer) => list.map(({ iso2 }) => ({ iso2, names: [namer.of(iso2) ?? ''] }))),
    ...list.map(({ iso2, iso3, name, native, alias = [] }) => ({
      iso2,
      names: [...alias, native, name, iso3, iso2],
    })),
  ];
  return new Map(names.flatMap((one) => one.names.map((name) => [keyOf(name), one.iso2])));
}

let codes: Map<string, string> | undefined;

/** The two-letter code of a country, from a code or a name. */
export const countryCodeOf = (name: string): string | undefined =>
  (codes ??= codesByName()).get(keyOf(name));
