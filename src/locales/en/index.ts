import { account } from './account';
import { attachments } from './attachments';
import { common } from './common';
import { delegation } from './delegation';
import { errors } from './errors';
import { flowDetail } from './flowDetail';
import { formFill } from './formFill';
import { leave } from './leave';
import { lists } from './lists';
import { notifications } from './notifications';
import { pdf } from './pdf';

export const en = {
  account,
  attachments,
  common,
  delegation,
  errors,
  flowDetail,
  formFill,
  leave,
  lists,
  notifications,
  pdf,
};
