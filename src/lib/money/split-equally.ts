/** Splits `totalMinor` into `partCount` parts; the first parts take the remainder, one unit each. */
export function splitEqually(totalMinor: number, partCount: number): number[] {
  const quotient = Math.floor(totalMinor / partCount);
  const remainder = totalMinor % partCount;
  return Array.from({ length: partCount }, (_, index) => quotient + (index < remainder ? 1 : 0));
}
