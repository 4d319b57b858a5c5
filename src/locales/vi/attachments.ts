import type { attachments as english } from '../en/attachments';

export const attachments: typeof english = {
  open: 'Mở {{name}}',
  share: 'Chia sẻ',
  page: 'Trang {{pageNumber}}/{{pageCount}}',
  zoomHint: 'Chụm hoặc chạm hai lần để thu phóng',
  openElsewhere: 'Mở bằng ứng dụng khác',
  ready: 'Tệp đã sẵn sàng',
  noPreview: 'Loại tệp này được mở bằng ứng dụng khác trên điện thoại.',
  previewFailed: 'Không thể xem trước tệp này',
  unreadable: 'Tệp có thể bị hỏng. Bạn có thể thử mở bằng ứng dụng khác.',
  passwordProtected: 'Tệp được bảo vệ bằng mật khẩu. Hãy mở bằng ứng dụng khác.',
  shareFailed: 'Không thể chia sẻ tệp. Hãy thử lại.',
};
