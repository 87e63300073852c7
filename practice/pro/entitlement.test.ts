import fc from 'fast-check';
import { cacheAnswer, grantsPro, seenAt } from './entitlement';

const day = days => new Date(Date.UTC(2027, 0, 1) + days * 86_400_000);
const answered = (productType, isPro = true) =>
  cacheAnswer(
    {
      isPro,
      productType,
      expiresAt: day(1).toISOString(),
      lastCheckedAt: day(500).toISOString(),
    },
    day(0),
  );

test.each([
  [7, true],
  [7.0001, false],
  [-1, true],
  [-1.0001, false],
])(
  '%d days after the check, expired or not, a subscription is Pro: %s',
  (days, isPro) => {
    expect(grantsPro(answered('monthly'), day(days))).toBe(isPro);
  },
);

test('setting the clock back into the 7 days does not bring a subscription back', () => {
  const cached = seenAt(seenAt(answered('yearly'), day(20)), day(5));
  expect(grantsPro(cached, day(5))).toBe(false);
});

test('whatever the clock says, lifetime is Pro and "not Pro" is not', () => {
  fc.assert(
    fc.property(fc.integer({ min: -9999, max: 9999 }), days => {
      expect(grantsPro(answered('lifetime'), day(days))).toBe(true);
      expect(grantsPro(answered('lifetime', false), day(days))).toBe(false);
    }),
  );
});
