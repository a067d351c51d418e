import { createValidationError } from '../../platform/errors.js';
import type { AvailabilityRule } from './availability.schemas.js';

export function assertValidRules(rules: AvailabilityRule[]): void {
  for (const [index, rule] of rules.entries()) {
    if (getMinuteOfDay(rule.end) - getMinuteOfDay(rule.start) < rule.slotMinutes) {
      throw createValidationError({
        [`rules.${index}.end`]: `must be at least ${rule.slotMinutes} minutes after start ${rule.start}`,
      });
    }
    const overlappingIndex = rules.slice(0, index).findIndex((otherRule) => hasRuleOverlap(rule, otherRule));
    if (overlappingIndex >= 0) {
      throw createValidationError({ [`rules.${index}`]: `must not overlap rules.${overlappingIndex}` });
    }
  }
}

function hasRuleOverlap(first: AvailabilityRule, second: AvailabilityRule): boolean {
  return first.weekday === second.weekday && first.start < second.end && second.start < first.end;
}

function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}
