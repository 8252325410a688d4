export const liveTranslate = {} as const;
