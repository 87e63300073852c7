import { wholeCents } from '../practice/verdict';

/** `counted(3, 'note')` is "3 notes". */
export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "+3", "−14" with a true minus, and "0" for whatever rounds to it. */
export function signed(value: number, decimals = 0): string {
  const digits = Math.abs(value).toFixed(decimals);
  return Number(digits) === 0 ? digits : `${value > 0 ? '+' : '−'}${digits}`;
}

/** "+1 cent", "−8 cents". */
export function signedCents(cents: number): string {
  return `${signed(cents)} cent${Math.abs(wholeCents(cents)) === 1 ? '' : 's'}`;
}

/** "3 cents sharp", "1 cent flat", or "in tune" at a rounded zero. */
export function centsOff(cents: number): string {
  const whole = wholeCents(cents);
  return whole === 0
    ? 'in tune'
    : `${counted(Math.abs(whole), 'cent')} ${whole > 0 ? 'sharp' : 'flat'}`;
}

/** "1st" to "7th": fingers, positions and degrees go no higher. */
export function ordinal(number: number): string {
  return `${number}${['st', 'nd', 'rd'][number - 1] ?? 'th'}`;
}

/** "0.35 s". */
export function seconds(ms: number): string {
  return `${(ms / 1000).toFixed(ms < 995 ? 2 : 1)} s`;
}

/** The parts that are there, between dots. */
export function dotted(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

export interface Figure {
  value: string;
  caption: string;
}
