export function formatNumber(value: number): string {
  return new Intl.NumberFormat().format(value);
}

/** For example "1 asset" or "1,204 assets". Hermes has no `Intl.PluralRules`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatPercentage(count: number, total: number): string {
  const percentage = Math.round((100 * count) / total);
  return count > 0 && percentage === 0 ? '<1%' : `${percentage}%`;
}

export function formatCost(cost: string, currency: string | null): string {
  const options: Intl.NumberFormatOptions =
    currency === null ? { minimumFractionDigits: 2 } : { style: 'currency', currency };

  return new Intl.NumberFormat(undefined, options).format(Number(cost));
}
