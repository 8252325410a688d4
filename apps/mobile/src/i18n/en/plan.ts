export const plan = {
  remaining: '{{remainingCount}} of {{limit}} left this month',
  unlimited: 'Unlimited',
} as const;
