import type { delegation as english } from '../en/delegation';

export const delegation: typeof english = {
  title: 'Ủy quyền',
  introduction:
    'Người được ủy quyền sẽ duyệt thay khi bạn vắng mặt. Sau đó, yêu cầu chưa có quyết định sẽ quay lại với bạn.',
  outgoing: 'Người duyệt thay bạn',
  incoming: 'Bạn duyệt thay cho',
  current: 'Đang áp dụng',
  withLeave: '{{dates}} · khi nghỉ phép',
  picker: {
    label: 'Người được ủy quyền',
    placeholder: 'Chọn đồng nghiệp',
    title: 'Chọn người được ủy quyền',
  },
  create: {
    heading: 'Ủy quyền mới',
    chooseDelegate: 'Hãy chọn người được ủy quyền',
    chooseDates: 'Chạm vào ngày đầu, rồi ngày cuối',
    summary: '{{name}} duyệt thay bạn: {{dates}}',
    save: 'Lưu ủy quyền',
    done: 'Đã lưu ủy quyền',
  },
  end: {
    open: 'Kết thúc ủy quyền cho {{name}}, {{dates}}',
    title: 'Kết thúc ủy quyền này?',
    description: 'Các yêu cầu sẽ đến với bạn thay vì {{name}}.',
    confirm: 'Kết thúc ủy quyền',
    keep: 'Giữ lại',
    done: 'Đã kết thúc ủy quyền',
  },
};
