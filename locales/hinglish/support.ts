import type { supportTexts as english } from '../en/support';

export const supportTexts: typeof english = {
  support: {
    title: 'Support',
    help: 'Madad',
    helpAndSupport: 'Madad aur support',
    contact: 'Humse baat karein',
    call: 'Call karein',
    email: 'Email karein',
    faq: 'Aam sawaal',
    write: 'Humein likhein',
    message: 'Aapka message',
    messageHint: 'Kisi bhi bhasha mein likhein.',
    taskAttached: 'Aapka task is message ke saath juda hai.',
    urgent: 'Abhi madad chahiye?',
    send: 'Bhejein',
    sentTitle: 'Message bhej diya gaya',
    sentText: 'Hamara jawab aapke message ke neeche dikhega.',
    tickets: 'Aapke messages',
    viewTickets: 'Apne messages dekhein',
    noTickets: 'Aapke bheje hue messages yahan dikhenge.',
    reply: 'Support ka jawab',
  },
  ticketStatus: {
    open: 'Jawab baaki',
    closed: 'Jawab aa gaya',
  },
  ticketTopics: {
    skip_after_action: 'Task shuru hone ke baad chhoda gaya. Shayad koi saaman lautana hai.',
    proof_after_cancellation: 'Task cancel hone ke baad proof aaya. Shayad iske paise bante hain.',
    unpaid_balance: 'Delete hue account ke paise abhi dene baaki hain.',
  },
  faq: {
    fee: {
      question: 'Kya judne ki koi fees hai?',
      explanation: 'Nahi. PaasKaam aapse kabhi paise nahi maangta. Koi maange to humein batayein.',
    },
    shifts: {
      question: 'Kya koi shift ya target hai?',
      explanation: 'Nahi. Kaam karna ho to online ho jayein, nahi to offline rahein.',
    },
    skip: {
      question: 'Task skip karne par kya hoga?',
      explanation:
        'Kuch nahi. Aap koi bhi task chhod sakte hain, lene ke baad bhi. Koi penalty nahi hai.',
    },
    pay: {
      question: 'Paise kab milte hain?',
      explanation:
        'Proof accept hote hi paise wallet mein aa jaate hain. {{minWithdrawal}} ya usse zyada nikaalein, paise {{payoutTime}} account mein pahunch jaate hain.',
    },
  },
  privacy: {
    title: 'Privacy aur aapka data',
    collectedTitle: 'Hum kya lete hain',
    collectedText:
      'Aapka naam, phone number, janm ki tareekh, ID, selfie, account details, task ki photos, aur kaam ke dauraan aapki location.',
    purposeTitle: 'Kisliye',
    purposeText:
      'Aapki pehchaan verify karne, paas ke task dhoondhne, kaam check karne aur paise dene ke liye.',
    sharedTitle: 'Yeh kise milta hai',
    sharedText:
      'Hamare staff ko, aur un partners ko jo hamara data rakhte hain, message bhejte hain aur aapke paise pahunchate hain. Yeh encrypt hokar jaata hai.',
    deletionTitle: 'Delete kaise karayein',
    deletionText: 'Kabhi bhi Profile mein Privacy par jayein, ya humein call ya email karein.',
    delete: 'Mera account delete karein',
    confirmTitle: 'Account delete karein?',
    confirmText: 'Aapko aage koi task nahi milega. Delete hua account wapas nahi milega.',
    confirm: 'Haan, delete karein',
    deletedTitle: 'Kya mitega',
    deletedText:
      'ID ki photo aur selfie turant. Profile, account details, task ki photos aur messages 30 din ke andar.',
    retainedTitle: 'Kya rahega',
    retainedText: 'Aapki kamai aur nikaale gaye paison ka hisaab, jo kanoonan rakhna zaroori hai.',
    balanceTitle: 'Aapka balance',
    balanceText: 'Hum poora balance aapko bhejenge, {{minWithdrawal}} se kam ho tab bhi.',
  },
};
