import type { pdf as english } from '../en/pdf';

export const pdf: typeof english = {
  number: 'Yêu cầu #{{number}}',
  initiator: 'Người yêu cầu',
  submitted: 'Ngày gửi',
  completed: 'Ngày hoàn tất',
  details: 'Chi tiết',
  notProvided: 'Không cung cấp',
  approverColumn: 'Người duyệt',
  decisionColumn: 'Quyết định',
  dateColumn: 'Thời gian',
  footer: 'Xuất từ Countersign · Biểu mẫu phiên bản {{version}} · Múi giờ: {{timeZone}}',
};
