export const staffActionsTexts = {
  staffActions: {
    profileRejection: {
      label: 'Reject',
      title: 'Reject this profile?',
      text: 'The worker sees the reason and can resubmit.',
      confirm: 'Reject profile',
    },
    proofRejection: {
      label: 'Reject',
      title: 'Reject this proof?',
      text: 'The worker is not paid, and sees the reason.',
      confirm: 'Reject proof',
    },
    cancellation: {
      label: 'Cancel task',
      title: 'Cancel this task?',
      text: 'A worker who holds it sees the reason.',
      confirm: 'Yes, cancel it',
    },
    suspension: {
      label: 'Suspend',
      title: 'Suspend this worker?',
      text: 'They get no new tasks, and see the reason. They can still finish a task and withdraw.',
      confirm: 'Suspend worker',
    },
    reinstatement: {
      label: 'Reinstate',
      title: 'Reinstate this worker?',
      text: 'They can go online again.',
      confirm: 'Reinstate worker',
    },
    payoutFailure: {
      label: 'Mark as failed',
      title: 'Did the transfer fail?',
      text: 'The amount returns to the worker’s wallet. Be sure that the money did not reach them.',
      confirm: 'Record failure',
    },
    unlock: {
      label: 'Unlock',
      title: 'Unlock this withdrawal?',
      text: 'Whoever locks it next must first check the bank statement.',
      confirm: 'Unlock withdrawal',
    },
    deletion: {
      label: 'Delete account',
      title: 'Delete this account?',
      text: 'ID photos go at once and other personal data within 30 days. The balance is paid out and the ledger stays. This cannot be undone.',
      confirm: 'Start deletion',
    },
  },
};
