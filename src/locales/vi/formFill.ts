import type { formFill as english } from '../en/formFill';

export const formFill: typeof english = {};
