import type { errors as englishErrors } from '../en/errors';

export const errors: typeof englishErrors = {
  unexpected: 'Đã xảy ra lỗi. Vui lòng thử lại.',
  no_network: 'Không có mạng. Hãy kiểm tra kết nối rồi thử lại.',
  timeout: 'Máy chủ phản hồi quá lâu. Vui lòng thử lại.',
  server_error: 'Máy chủ đang gặp sự cố. Hãy thử lại sau ít phút.',
  not_found: 'Nội dung này không còn nữa.',

  invalid_credentials: 'Email và mật khẩu không khớp.',
  account_disabled: 'Tài khoản này đã bị vô hiệu hóa. Hãy liên hệ quản trị viên.',
  invalid_code: 'Mã không đúng. Hãy kiểm tra email rồi thử lại.',
  too_many_attempts: 'Bạn đã nhập sai quá nhiều lần. Hãy bắt đầu lại để nhận mã mới.',
  challenge_expired: 'Mã đã hết hạn. Hãy bắt đầu lại để nhận mã mới.',
  token_expired: 'Phiên đăng nhập đã hết hạn. Hãy đăng nhập lại; bản nháp vẫn được giữ.',
  session_ended: 'Phiên đăng nhập đã kết thúc. Hãy đăng nhập lại; bản nháp vẫn được giữ.',
  device_revoked: 'Thiết bị này đã bị gỡ khỏi tài khoản. Hãy đăng nhập để dùng lại.',

  already_decided: 'Đã có quyết định',
  comment_required: 'Hãy thêm nhận xét để nêu lý do.',
  invalid_values: 'Một số trường cần được kiểm tra lại.',
  no_approver: 'Không có ai có thể duyệt yêu cầu này. Hãy liên hệ quản trị viên.',

  insufficient_balance: 'Bạn không còn đủ ngày phép cho yêu cầu này.',
  leave_overlap: 'Bạn đã có đơn nghỉ trùng với những ngày này.',
  no_working_days: 'Khoảng ngày này không có ngày làm việc nào.',
};
