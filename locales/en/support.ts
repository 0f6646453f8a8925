export const supportTexts = {
  support: {
    title: 'Support',
    help: 'Help',
    helpAndSupport: 'Help and support',
    contact: 'Contact us',
    call: 'Call us',
    email: 'Email us',
    faq: 'Common questions',
    write: 'Write to us',
    message: 'Your message',
    messageHint: 'Write in any language.',
    taskAttached: 'Your task is attached to this message.',
    urgent: 'Need help right now?',
    send: 'Send',
    sentTitle: 'Message sent',
    sentText: 'Our reply will appear under your message.',
    tickets: 'Your messages',
    viewTickets: 'View your messages',
    noTickets: 'Messages that you send us will appear here.',
    reply: 'Reply from support',
  },
  ticketStatus: {
    open: 'Waiting for reply',
    closed: 'Answered',
  },
  ticketTopics: {
    skip_after_action: 'A task was left after work had started. An item may need to be returned.',
    proof_after_cancellation: 'Proof arrived after the task was cancelled. Pay may be due.',
    unpaid_balance: 'A deleted account is still owed money.',
  },
  faq: {
    fee: {
      question: 'Is there a joining fee?',
      explanation: 'No. PaasKaam never asks you for money. If someone does, tell us.',
    },
    shifts: {
      question: 'Are there shifts or targets?',
      explanation: 'No. Go online when you want to work, and offline when you don’t.',
    },
    skip: {
      question: 'What if I skip a task?',
      explanation: 'Nothing. You can skip any task, even after you accept it. There is no penalty.',
    },
    pay: {
      question: 'When do I get paid?',
      explanation:
        'Pay reaches your wallet as soon as your proof is accepted. Withdraw {{minWithdrawal}} or more, and it reaches your account {{payoutTime}}.',
    },
  },
  privacy: {
    title: 'Privacy and your data',
    collectedTitle: 'What we collect',
    collectedText:
      'Your name, phone number, date of birth, ID, selfie, payout details and task photos, and your location while you work.',
    purposeTitle: 'Why',
    purposeText: 'To verify you, find tasks near you, check your work and pay you.',
    sharedTitle: 'Who receives it',
    sharedText:
      'Our staff, and the partners who store our data, send our messages and transfer your money. It is encrypted on the way.',
    deletionTitle: 'How to delete it',
    deletionText: 'Ask at any time under Profile, Privacy, or call or email us.',
    delete: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmText: 'You will get no more tasks. This cannot be undone.',
    confirm: 'Yes, delete',
    deletedTitle: 'What goes',
    deletedText:
      'ID photos and selfie, at once. Profile, payout details, task photos and messages, within 30 days.',
    retainedTitle: 'What stays',
    retainedText: 'Records of your earnings and withdrawals, as the law requires.',
    balanceTitle: 'Your balance',
    balanceText: 'We send all of it to you, even below {{minWithdrawal}}.',
  },
};
