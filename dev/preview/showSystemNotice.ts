const NOTICE_DURATION_MS = 2000;

/** Stands in for the system interface that would open on a phone, such as the call prompt. */
export function showSystemNotice(text: string): void {
  const notice = document.createElement('div');
  notice.className = 'system-notice';
  notice.dataset.text = text;
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}
