import { countries } from 'countries-list';
import { CURRENCIES } from '@/domain/currency';
import { ascending } from '@/domain/lists';
import type { Group, Office } from '@/domain/records/directory';
import { compact } from '@/domain/search/normalise';
import { leverageLabel, officeLabel } from '../labels/directory';
import { dotted } from '../labels/format';

export interface Choice {
  value: string;
  label: string;
  detail?: string;
  /** What a search finds it by. */
  names: string[];
}

const MAJOR_CURRENCIES = ['USD', 'EUR', 'GBP', 'JPY', 'CHF', 'AUD', 'CAD'];

const rankOf = (code: string) =>
  MAJOR_CURRENCIES.includes(code) ? String(MAJOR_CURRENCIES.indexOf(code)) : code;

export const CURRENCY_CHOICES: Choice[] = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: code,
  detail: name,
  names: [code, name],
})).sort((a, b) => ascending(rankOf(a.value), rankOf(b.value)));

export const COUNTRY_CHOICES: Choice[] = Object.entries(countries)
  .map(([code, { name, native, alias = [] }]) => ({
    value: code,
    label: name,
    names: [code, name, native, ...alias],
    sortKey: compact(name),
  }))
  .sort((a, b) => ascending(a.sortKey, b.sortKey));

export const officeChoice = (office: Office): Choice => ({
  value: office.id,
  label: officeLabel(office),
  detail: office.baseCurrency,
  names: [office.code, office.name],
});

export const groupOption = (group: Group, offices: Office[] = []) => ({
  value: group.id,
  label: dotted(group.name, group.currency),
  detail: dotted(offices.find(({ id }) => id === group.officeId)?.code, leverageLabel(group)),
});

export const labelOfChoice = (choices: Choice[] | undefined, value: string): string | undefined =>
  choices?.find((choice) => choice.value === value)?.label;
