import type { delegation as english } from '../en/delegation';

export const delegation: typeof english = {};
