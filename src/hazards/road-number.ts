/** An optional word or county letter ("Väg", "AB", "vt"), then the number and perhaps a branch. */
const ROAD_NUMBER = /^([a-zåäö]*)\.?[\s-]*0*([1-9]\d{0,4})(\.\d{1,3})?$/i;

/**
 * The road numbers in a provider's or a map's text, in one spelling: "E 4;AB 669" gives E4 and 669.
 * A street name gives none.
 */
export function parseRoadNumbers(text: string | null | undefined): string[] {
  return (text ?? '').split(/[;,/]/).flatMap((part) => {
    const [, prefix = '', digits, branch = ''] =
      ROAD_NUMBER.exec(part.trim().replace(/^väg\s+(?=e)/i, '')) ?? [];
    if (!digits) return [];
    // E is also the letter of Östergötland, whose county roads are numbered from 500.
    const european = /^(e|europaväg)$/i.test(prefix) && digits.length <= 2;
    return [`${european ? 'E' : ''}${digits}${branch}`];
  });
}
