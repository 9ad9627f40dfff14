/**
 * Compares Planned, `totalMinor`, with the budget. `scaleMinor` is the amount that fills the bar.
 * `showsExcess` is false once everything is bought, when the budget's own label gives the excess.
 */
export function getPlanStatus({ spentMinor, totalMinor, budgetMinor }) {
  const scaleMinor = budgetMinor ?? totalMinor;
  const isPlanOver = totalMinor > scaleMinor;
  return { scaleMinor, isPlanOver, showsExcess: isPlanOver && totalMinor > spentMinor };
}
