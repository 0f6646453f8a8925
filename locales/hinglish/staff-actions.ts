import type { staffActionsTexts as english } from '../en/staff-actions';

export const staffActionsTexts: typeof english = {
  staffActions: {
    profileRejection: {
      label: 'Reject karein',
      title: 'Profile reject karein?',
      text: 'Worker wajah dekhkar dobara bhej sakta hai.',
      confirm: 'Haan, reject karein',
    },
    proofRejection: {
      label: 'Reject karein',
      title: 'Proof reject karein?',
      text: 'Worker ko paise nahi milenge aur wajah dikhegi.',
      confirm: 'Haan, reject karein',
    },
    cancellation: {
      label: 'Cancel karein',
      title: 'Yeh task cancel karein?',
      text: 'Jis worker ke paas yeh task hai, use wajah dikhegi.',
      confirm: 'Haan, cancel karein',
    },
    suspension: {
      label: 'Suspend karein',
      title: 'Is worker ko suspend karein?',
      text: 'Naye task nahi milenge aur wajah dikhegi. Abhi ka task poora karna aur paise nikaalna jaari rahega.',
      confirm: 'Haan, suspend karein',
    },
    reinstatement: {
      label: 'Rok hatayein',
      title: 'Is worker se rok hatayein?',
      text: 'Worker phir se online ho sakega.',
      confirm: 'Haan, rok hatayein',
    },
    payoutFailure: {
      label: 'Fail hua',
      title: 'Kya transfer fail hua?',
      text: 'Amount worker ke wallet mein laut jayega. Pakka kar lein ki paise unke account mein nahi pahunche.',
      confirm: 'Haan, fail darj karein',
    },
    unlock: {
      label: 'Unlock karein',
      title: 'Ise unlock karein?',
      text: 'Agli baar lock karne wale ko pehle bank statement dekhna hoga.',
      confirm: 'Haan, unlock karein',
    },
    deletion: {
      label: 'Account delete karein',
      title: 'Yeh account delete karein?',
      text: 'ID ki photos turant aur baaki personal data 30 din mein mit jayega. Balance bhej diya jayega aur hisaab rahega. Delete hua account wapas nahi milega.',
      confirm: 'Haan, delete karein',
    },
  },
};
