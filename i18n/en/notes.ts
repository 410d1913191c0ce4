export const notes = {
  title: 'Notes',
  add: 'Add note',
  none: 'No notes yet',
  text: 'Note',
  hint: 'For staff only. A note cannot be changed or deleted.',
  added: 'Note added',
  outcome: {
    'no-answer': 'No answer',
    'will-fund': 'Will fund',
    'will-reduce': 'Will reduce',
    answered: 'Answered',
  },
  promised: '{{outcome}} by {{time}}',
} as const;
