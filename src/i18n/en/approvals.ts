export const approvals = {
  form: {
    screenTitle: 'Request approval',
    subject: 'Subject',
    subjectPlaceholder: 'e.g. Overtime, 3 hours',
    subjectRequired: 'Say what needs approval.',
    approvers: 'Approvers',
    approversPlaceholder: 'Choose one or more',
    approversRequired: 'Choose at least one approver.',
    done: 'Done',
    description: 'Description (optional)',
    descriptionPlaceholder: 'Why it is needed, how much and by when',
    attachments: 'Attachments',
    hint: 'Every approver must approve. You can’t edit the request after sending it.',
    submit: 'Send request',
  },
  progress: '{{approvedCount}}/{{approverCount}} approved',
  waiting: 'Waiting',
  noDecision: 'No decision',
  approve: 'Approve',
  reject: 'Reject',
  withdraw: 'Withdraw',
  offline: 'A decision needs signal.',
  approvalTitle: 'Approve this request?',
  decisionMessage:
    'Your name and the time are recorded on “{{subject}}”. You can’t change it later.',
  rejection: {
    title: 'Reject this request?',
    comment: 'Comment (optional)',
  },
  withdrawal: {
    title: 'Withdraw this request?',
    message: 'Nobody will be able to decide “{{subject}}”. It stays in Records.',
  },
  closure: {
    withdrawn: 'Withdrawn by the requester',
    cancelled: 'Cancelled because someone left the chat',
  },
  deletionNote:
    'The message is removed for everyone. This request has a decision, so it stays in this chat’s Records.',
};
