export const purchasing = {};
