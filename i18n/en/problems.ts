import type { FieldProblem, RefusalReason, Risk } from '@/domain/refusal';

const refusal = {
  'not-allowed': 'You are not allowed to do this.',
  'invalid-input': 'Check what you entered.',
  'not-found': 'This record no longer exists.',
  'changed-by-someone-else': 'Changed by someone else — reload',
  'code-taken': 'Another office has this code.',
  'email-taken': 'This e-mail is already in use.',
  'login-taken': 'Another account has this login on that server.',
  'name-taken': 'Another group already goes by this name.',
  'field-locked': 'A field that you changed is locked.',
  'client-has-accounts': 'This client has accounts, so cannot be deleted.',
  'account-not-empty':
    'An account can be deleted only with no balance, no credit and no positions, open or closed.',
  'last-admin': 'There must always be an active administrator.',
  'too-many-offices': 'A dealer can have at most 24 offices.',
  'invalid-amount': 'Check the amount.',
  'comment-required': 'An adjustment needs a comment.',
  'key-reused': 'This request was already used for another transaction. Enter it again.',
  'key-voided': 'This request was cancelled before it arrived. Nothing was posted.',
  'duplicate-reference': 'This account already has a transaction of this type with this reference.',
  'withdrawals-blocked': 'Withdrawals and transfers from this account are blocked.',
  'events-held': 'A held event may change this amount. Retry or dismiss it first.',
  'already-settled': 'This difference has been settled, or is now smaller than this amount.',
  'debt-changed': 'This account no longer owes exactly this amount, or holds a position again.',
  'imported-before':
    'The office has imported this row before: it has the same reference, or the same details.',
  'account-disabled': 'This account is disabled, and takes no transactions.',
  'insufficient-funds': 'Insufficient funds.',
  'insufficient-credit': 'Insufficient credit: credit cannot go below 0.',
  'rate-unavailable': 'This cannot be worked out, because a rate is missing or too old.',
  'risk-not-acknowledged': 'This carries a risk that you must acknowledge first.',
  'already-reversed': 'Already reversed',
  'not-reversible': 'A reversal, a trade and an entry from the trading system cannot be reversed.',
  'own-request': 'Another administrator must decide your request.',
  'position-stays-open':
    'Its position cannot be closed here. Dismiss its held open first, or choose to keep it open.',
  'already-decided': 'Someone has already dealt with this.',
  'too-large': 'This is more than Offdesk can handle at once.',
  'cursor-expired': 'These figures are too old to continue. Reload them.',
  'maker-lost-rights': 'The dealer who asked no longer has the right to. Decline the request.',
} as const satisfies Record<RefusalReason, string>;

const field = {
  required: 'This is required.',
  invalid: 'This is not valid.',
  'too-long': 'This is too long.',
  taken: 'This is already in use.',
  locked: 'This can no longer be changed.',
  'not-a-number': 'Enter a number, such as 1234.50.',
  'ambiguous-number':
    'Ambiguous: that mark could mean thousands or decimals. Type it like 1234 or 1234.00.',
  'too-many-decimals': 'Too many decimals: use at most 2, or none where the currency has none.',
  zero: 'The amount cannot be 0.',
  negative: 'This cannot be negative.',
  'time-of-day': 'Enter a time on the 24-hour clock, such as 15:30.',
  'price-move': 'A price can fall by less than 100%, or rise by up to 1,000%.',
  'no-price': 'One of these symbols has no price to move.',
  'above-limit': 'The limit is 10,000,000 a transaction.',
  'too-small': 'This is too small: nothing would arrive.',
  'foreign-currency': 'This is not the account’s currency.',
  'other-owner': 'Choose another account of the same client and type.',
  'comment-required': 'A comment is required.',
  'office-code': 'Use 3 to 8 letters or digits.',
  email: 'Enter an e-mail such as name@example.com.',
  phone:
    'Check the digits. Enter a number of the client’s country, or start with + and the country code.',
  leverage: 'Enter a whole number from 1 to 1000.',
  'margin-call-level': 'Enter a level from 0 to 1000%.',
  'stop-out-level': 'Enter a level that is not above the margin-call level.',
  'other-office': 'This belongs to another office.',
  'other-currency': 'An account can move only to a group in its own currency.',
  'login-needs-source': 'Choose the server that this login is on.',
  'needs-two-admins': 'A limit needs two active administrators. Invite another first.',
  'too-many-offices': 'Choose at most 24 offices.',
  'too-many-accounts': 'A client can have at most 200 accounts.',
  'backwards-range': 'The range ends before it starts.',
  'in-the-future': 'This cannot be in the future.',
  'not-a-spreadsheet':
    'This file cannot be read. Open it in a spreadsheet, and save it as XLSX with no password, or as “CSV UTF-8”.',
  'not-unicode':
    'The text of this file is not UTF-8, so names could come out wrong. Open it in a spreadsheet, and save it as “CSV UTF-8” or XLSX.',
  'broken-quotes': 'A quotation mark is not closed, so the rows after it cannot be told apart.',
  'no-rows': 'There are no rows in this.',
  'file-too-large':
    'A file can have at most 25,000 rows, 100 columns and 10 MB, or 60 MB unpacked. Split it.',
} as const satisfies Record<FieldProblem, string>;

const risk = {
  'margin-call': 'The account would be in margin call.',
  unvalued: 'The account cannot be valued: a price or rate is missing.',
  'held-events': 'Some of the account’s trading events are held, so its figures may be wrong.',
  'source-silent': 'Its trading server has been silent for over 30 seconds.',
  'server-differs': 'Its trading server reports other figures than ours.',
  'old-prices': 'The account is valued at a price that is over five minutes old.',
  'rejected-postings':
    'A trading server has rejected one of its postings, so that money may not be there.',
  'possible-duplicate': 'This may have been posted already.',
} as const satisfies Record<Risk, string>;

export const problems = {
  refusal,
  field,
  risk,
  replaced: 'Someone else changed this.',
  replacedText: 'Someone else changed this. You had typed “{{text}}”.',
  available: 'At most {{amount}} is available.',
  held: 'Held: {{names}}.',
  unfinished: {
    lead: 'This account cannot be deleted yet.',
    'held-events': 'One of its trading events is held.',
    requests: 'A request for it awaits approval.',
    postings: 'A trading server has yet to accept one of its postings.',
  },
  missing: 'Missing: {{names}}.',
  unreachable: 'The server did not answer. Check the connection and try again.',
  unanswered: 'No answer came, so this may or may not have gone through. Trying again is safe.',
} as const;
