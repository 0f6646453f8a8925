export const PAISE_PER_RUPEE = 100;

/** Formats the magnitude of `amountPaise` in rupees, with Indian grouping and no symbol. */
export function formatAmount(amountPaise: number): string {
  const rupees = Math.floor(Math.abs(amountPaise) / PAISE_PER_RUPEE);
  const paise = Math.abs(amountPaise) % PAISE_PER_RUPEE;
  const groupedRupees = String(rupees).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
  return paise === 0 ? groupedRupees : `${groupedRupees}.${String(paise).padStart(2, '0')}`;
}

/** Formats 12500000 as `₹1,25,000` and -10050 as `−₹100.50`. */
export function formatRupees(amountPaise: number): string {
  return `${amountPaise < 0 ? '−' : ''}₹${formatAmount(amountPaise)}`;
}
