export const find = {
  title: 'Find',
  field: 'Name, number, ticket or reference',
  recent: 'Recently opened',
  empty: 'Who is on the line?',
  emptyHint:
    'Type a name, e-mail, phone, ID number, account number, login, ticket, bank reference or receipt number.',
  noMatchesHint: 'Type less of a name. A ticket, reference or receipt number must be whole.',
  more: 'There may be more. Type more of it, or scroll through them all in Directory.',
} as const;
