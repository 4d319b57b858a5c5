export const pdf = {
  number: 'Request #{{number}}',
  initiator: 'Requested by',
  submitted: 'Submitted',
  completed: 'Completed',
  details: 'Details',
  notProvided: 'Not provided',
  approverColumn: 'Approver',
  decisionColumn: 'Decision',
  dateColumn: 'Date',
  footer: 'Exported from Countersign · Form version {{version}} · Time zone: {{timeZone}}',
};
