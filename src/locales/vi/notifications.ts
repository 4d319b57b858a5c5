import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Thông báo',
  markAllRead: 'Đánh dấu tất cả đã đọc',
  unreadCount: '{{count}} chưa đọc',
  unread: 'Chưa đọc',
  emptyTitle: 'Bạn đã xem hết',
  emptyDescription: 'Yêu cầu mới và kết quả các yêu cầu của bạn sẽ hiện ở đây.',
  emptyAction: 'Mở hộp chờ duyệt',
  channelName: 'Yêu cầu và quyết định',
  unknownActor: 'Tổ chức của bạn',
  prompt: {
    title: 'Biết ngay khi có việc cần bạn',
    description:
      'Nhận thông báo khi có yêu cầu chờ bạn quyết định, và khi yêu cầu của bạn có kết quả. Thông báo không bao giờ hiện nội dung biểu mẫu.',
    allow: 'Bật thông báo',
    dismiss: 'Để sau',
  },
  titles: {
    delegation: 'Bạn được ủy quyền',
    inbox: 'Việc chờ bạn duyệt',
  },
  kinds: {
    step_assigned: '{{actor}} đã gửi bạn duyệt',
    step_reminder: '{{actor}} đã nhắc bạn',
    step_reassigned: '{{actor}} đã chuyển yêu cầu này cho bạn',
    flow_completed: 'Đã được duyệt và hoàn tất',
    flow_rejected: '{{actor}} đã từ chối yêu cầu của bạn',
    leave_submitted: '{{actor}} đã xin nghỉ',
    leave_approved: '{{actor}} đã duyệt đơn nghỉ của bạn',
    leave_declined: '{{actor}} đã từ chối đơn nghỉ của bạn',
    leave_recounted: 'Ngày lễ thay đổi nên số ngày nghỉ đã được tính lại',
    leave_recounted_to_zero: 'Đã hủy: những ngày này nay đều là ngày nghỉ',
    leave_withdrawal_requested: '{{actor}} xin rút đơn nghỉ đã được duyệt',
    withdrawal_approved: '{{actor}} đã đồng ý cho bạn rút đơn',
    withdrawal_declined: '{{actor}} không đồng ý cho bạn rút đơn',
    delegation_assigned: '{{actor}} nhờ bạn duyệt thay khi vắng mặt',
    inbox_digest_one: '{{count}} yêu cầu đã chờ hơn hai ngày làm việc',
    inbox_digest_other: '{{count}} yêu cầu đã chờ hơn hai ngày làm việc',
  },
};
