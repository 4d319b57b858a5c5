import type { flowDetail as english } from '../en/flowDetail';

export const flowDetail: typeof english = {};
