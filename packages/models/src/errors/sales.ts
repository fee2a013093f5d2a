export const salesErrors = {
  sales_too_large: [422, 'These amounts or quantities add up to more than can be stored. Check them'],
} as const;
