export const delegation = {
  title: 'Delegation',
  introduction:
    'A delegate approves or declines in your place while you’re away. Anything undecided comes back to you afterwards.',
  outgoing: 'Your delegates',
  incoming: 'You’re covering for',
  current: 'Active',
  withLeave: '{{dates}} · during leave',
  picker: { label: 'Delegate', placeholder: 'Choose a colleague', title: 'Choose a delegate' },
  create: {
    heading: 'New delegation',
    chooseDelegate: 'Choose a delegate',
    chooseDates: 'Tap the first day, then the last',
    summary: '{{name}} decides for you: {{dates}}',
    save: 'Save delegation',
    done: 'Delegation saved',
  },
  end: {
    open: 'End delegation to {{name}}, {{dates}}',
    title: 'End this delegation?',
    description: 'Requests will come to you instead of {{name}}.',
    confirm: 'End delegation',
    keep: 'Keep it',
    done: 'Delegation ended',
  },
};
