import { isCurrency } from '@/domain/currency';
import { keysOf } from '@/domain/lists';
import type { ColumnField, ImportKind } from '@/domain/records/imports';
import { compact } from '@/domain/search/normalise';

/** The usual headers of each field. Where a file has several, the earliest here is the one meant. */
const HEADERS: { [Kind in ImportKind]: Record<Exclude<ColumnField<Kind>, 'account'>, string> } = {
  accounts: {
    login:
      'login, trading login, login id, mt4 login, mt5 login, account number, account no, account id, trading account, account',
    name: 'full name, name, client name, customer name, account holder, account name, client, customer',
    firstName: 'first name, given name, given names, forename, first, vorname, prénom',
    lastName: 'last name, surname, family name, last, nachname, nom',
    email: 'e-mail, e-mail address, mail',
    phone:
      'phone, phone number, phone no, telephone, telephone number, tel, telefon, mobile, mobile number, mobile phone',
    country: 'country, country code, country of residence, land, pays, país',
    idNumber:
      'id number, id no, national id, passport number, passport no, passport, document number, id',
    group: 'group, group name, trading group, account group, gruppe, groupe, grupo',
    type: 'account type, type',
    leverage: 'leverage, hebel, levier',
    balance:
      'balance, account balance, current balance, closing balance, opening balance, saldo, solde',
    credit: 'credit, credit facility, opening credit, kredit',
    currency: 'currency, account currency, ccy',
  },
  postings: {
    date: 'date, booking date, transaction date, posting date, date de comptabilisation, buchungstag, datum, fecha, value date',
    accountOrLogin: 'account, account number, account no',
    login: 'login, trading login, login id',
    type: 'type, transaction type, credit/debit, debit/credit, cr/dr, dr/cr, d/c',
    amount: 'amount, transaction amount, betrag, montant, importe',
    moneyIn:
      'credit, credits, credit amount, paid in, money in, deposit, deposits, haben, gutschrift',
    moneyOut:
      'debit, debits, debit amount, paid out, money out, withdrawal, withdrawals, soll, belastung',
    currency: 'currency, ccy, währung, devise, monnaie, monn., moneda',
    reference:
      'bank reference, transaction reference, transaction id, transaction number, n° de transaction, reference, reference number, ref no, ref, referenz',
    description:
      'description, details, narrative, memo, text, comment, payment reference, remittance information, verwendungszweck, libellé, concepto',
    payer: 'payer, payer name, sender, sender name, remitter, counterparty, auftraggeber, name',
  },
};

export const holdsAmounts = (field: ColumnField | null = null): boolean =>
  ['balance', 'credit', 'amount', 'moneyIn', 'moneyOut'].some((one) => one === field);

/** A bank spreads its text over several columns. */
export const mayRepeat = (field: ColumnField): boolean => field === 'description';

export const unitOfHeader = (header: string): string | null =>
  header.match(/\b[A-Z]{3,4}\b/g)?.find(isCurrency) ?? /\p{Sc}/u.exec(header)?.[0] ?? null;

/** "Balance (USD)" is "balance", and "Description 2" is "description". */
const keyOf = (header: string) =>
  compact(
    header
      .slice(0, 100)
      .replace(unitOfHeader(header) ?? '', '')
      .replace(/[([].*[)\]]/, ''),
  ).replace(/(?<=\D)\d$/, '');

/** What each of a row's cells would mean as a header. */
export function fieldsOfHeaders(kind: ImportKind, headers: string[]): (ColumnField | null)[] {
  const known: Partial<Record<ColumnField, string>> = HEADERS[kind];
  const meanings = keysOf(known).flatMap((field) =>
    (known[field] ?? '').split(', ').map((name, rank) => ({ key: compact(name), field, rank })),
  );
  const matches = headers.map(keyOf).map((key) => meanings.find((one) => one.key === key));
  return matches.map((match) => {
    if (!match) return null;
    const { field, rank } = match;
    const isOutranked = matches.some((other) => other?.field === field && other.rank < rank);
    return isOutranked && !mayRepeat(field) ? null : field;
  });
}
