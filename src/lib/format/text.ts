/** Returns "1 day" or "3 days". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Wraps a right-to-left name in Unicode isolates, so it cannot reorder the text around it. */
export function isolateName(name: string): string {
  return RIGHT_TO_LEFT_LETTER.test(name) ? `\u200e\u2068${name}\u2069` : name;
}

/** Returns "Denver → Moab". */
export function formatEndpoints(from: { name: string }, to: { name: string }): string {
  return `${isolateName(from.name)} → ${isolateName(to.name)}`;
}
