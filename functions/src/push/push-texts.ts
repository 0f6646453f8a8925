import type { Language } from '@/domain/languages';
import type { PushEvent } from '@/domain/push';

type PushText = [title: string, body: string];

/** `{amount}` stands for an amount in rupees. No text holds a reason: a lock screen shows it. */
export const PUSH_TEXTS: Record<PushEvent, Record<Language, PushText>> = {
  task_nearby: {
    en: ['New task near you: {amount}', 'Open it before someone else takes it.'],
    hi: ['आस-पास नया काम: {amount}', 'कोई और ले, उससे पहले देख लें।'],
    hinglish: ['Aas-paas naya task: {amount}', 'Koi aur le, usse pehle dekh lein.'],
  },
  profile_approved: {
    en: ['Your profile is approved', 'Go online to see tasks near you.'],
    hi: ['आपकी प्रोफ़ाइल मंज़ूर हो गई', 'पास के काम देखने के लिए ऑनलाइन हो जाएँ।'],
    hinglish: ['Aapki profile approve ho gayi', 'Paas ke task dekhne ke liye online ho jayein.'],
  },
  profile_rejected: {
    en: ['Your profile needs a change', 'See what to fix and send it again.'],
    hi: ['आपकी प्रोफ़ाइल में सुधार चाहिए', 'देखें क्या ठीक करना है और दोबारा भेजें।'],
    hinglish: [
      'Aapki profile mein sudhaar chahiye',
      'Dekhein kya theek karna hai aur dobara bhejein.',
    ],
  },
  proof_accepted: {
    en: ['Your proof is accepted', '{amount} is now in your wallet.'],
    hi: ['आपका सबूत मंज़ूर हो गया', '{amount} आपके वॉलेट में आ गए हैं।'],
    hinglish: ['Aapka proof accept ho gaya', '{amount} aapke wallet mein aa gaye hain.'],
  },
  proof_rejected: {
    en: ['Your proof was not accepted', 'See the reason. Write to us if you disagree.'],
    hi: ['आपका सबूत मंज़ूर नहीं हुआ', 'वजह देखें। सहमत न हों तो हमें लिखें।'],
    hinglish: ['Aapka proof accept nahi hua', 'Wajah dekhein. Sehmat na hon to humein likhein.'],
  },
  task_cancelled: {
    en: ['Your task was cancelled', 'You can stop now. Tap to see why.'],
    hi: ['आपका काम कैंसल हो गया', 'अब आप रुक सकते हैं। वजह देखने के लिए दबाएँ।'],
    hinglish: [
      'Aapka task cancel ho gaya',
      'Ab aap ruk sakte hain. Wajah dekhne ke liye tap karein.',
    ],
  },
  withdrawal_paid: {
    en: ['{amount} sent to your account', 'Tap to see the bank reference.'],
    hi: ['{amount} आपके खाते में भेज दिए गए', 'बैंक रेफ़रेंस देखने के लिए दबाएँ।'],
    hinglish: [
      '{amount} aapke account mein bhej diye gaye',
      'Bank reference dekhne ke liye tap karein.',
    ],
  },
  withdrawal_failed: {
    en: ['Your withdrawal failed', '{amount} is back in your wallet. Tap to see why.'],
    hi: ['पैसे खाते में नहीं जा सके', '{amount} वॉलेट में वापस आ गए हैं। वजह देखने के लिए दबाएँ।'],
    hinglish: [
      'Paise account mein nahi ja sake',
      '{amount} wallet mein wapas aa gaye hain. Wajah dekhne ke liye tap karein.',
    ],
  },
  support_reply: {
    en: ['Support has replied', 'Tap to read the reply.'],
    hi: ['मदद टीम का जवाब आया है', 'जवाब पढ़ने के लिए दबाएँ।'],
    hinglish: ['Support ka jawab aaya hai', 'Jawab padhne ke liye tap karein.'],
  },
  set_offline: {
    en: [
      'You are now offline',
      'We had no location from you for 2 hours. Go online when you are ready.',
    ],
    hi: ['अब आप ऑफ़लाइन हैं', '2 घंटे से आपकी लोकेशन नहीं मिली। जब तैयार हों, ऑनलाइन हो जाएँ।'],
    hinglish: [
      'Ab aap offline hain',
      '2 ghante se aapki location nahi mili. Jab taiyaar hon, online ho jayein.',
    ],
  },
};
