export const flowDetail = {};
