import { z } from 'zod';

export const entitlementSchema = z.object({
  premium: z.boolean(),
  expiresAt: z.iso.datetime({ offset: true }).nullable(),
  source: z.string(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = { premium: false, expiresAt: null, source: 'none' };

export const PREMIUM_FEATURES = ['offlineMaps', 'alerts', 'suggest'] as const;
export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];

/** Returns 0 if the entitlement is inactive, and Infinity if it never expires. */
export function getRemainingMs(entitlement: Entitlement, nowMs: number): number {
  if (!entitlement.premium) return 0;
  if (entitlement.expiresAt === null) return Infinity;
  return Math.max(0, Date.parse(entitlement.expiresAt) - nowMs);
}
