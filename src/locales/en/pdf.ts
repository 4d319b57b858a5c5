export const pdf = {
  number: 'Request #{{number}}',
  initiator: 'Requested by',
  submitted: 'Submitted',
  completed: 'Completed',
  details: 'Details',
  notProvided: 'Not provided',
  approver: 'Approver',
  status: 'Decision',
  decidedAt: 'Date',
  footer: 'Exported from Countersign · Form version {{version}} · Time zone: {{timeZone}}',
};
