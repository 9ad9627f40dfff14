/** Returns "Bought by …" for another member's purchase or trip, and '' for the user's own. */
export function describeBuyer({ buyerId, buyerName }, { accountId, t }) {
  const isOtherBuyer = buyerName !== null && buyerId !== accountId;
  return isOtherBuyer ? t('spending:boughtBy', { name: buyerName }) : '';
}
