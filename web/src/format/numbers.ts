export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** Formats a count with its noun: "1 report", "2,318 reports". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
