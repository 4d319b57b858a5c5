export const formFill = {};
