import { formatClock } from '@voicemail/contract';
import escapeHtml from 'escape-html';
import type { Mail } from '../platform/mail';

const PRODUCT = 'Video Voicemail';

// Mail apps drop style sheets at will, so the light look is inline.
const DARK_LOOK = `@media (prefers-color-scheme: dark) {
  body { background: #15202B !important }
  h1 { color: #E7EBED !important }
  p { color: #9AAAB6 !important }
  p a { color: #3DB0F5 !important }
  .action { background: #3DB0F5 !important; color: #0F1419 !important }
}`;
const HEADING = 'margin:8px 0;font-size:24px;line-height:30px;color:#0F1419';
const LINE = 'margin:0;font-size:16px;line-height:22px;color:#536471';
const SMALL = 'margin:0;font-size:14px;line-height:20px;color:#536471';
const ACTION =
  'display:inline-block;margin:24px 0;padding:13px 24px;border:0;border-radius:8px;background:#0B6FB8;color:#FFFFFF;font-family:inherit;font-size:16px;line-height:22px;font-weight:600;text-decoration:none;cursor:pointer';

/** All that a mail tells. A mailbox is outside our erasure, so it gets no more. */
export interface MailFacts {
  senderName: string;
  categoryName: string | null;
  /** Null for a text. */
  videoSeconds: number | null;
  threadUrl: string;
  unsubscribeUrl: string;
}

function layOut(heading: string, line: string, restHtml = ''): string {
  return `<!doctype html>
<html lang="en-US">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(heading)}</title>
<style>${DARK_LOOK}</style>
</head>
<body style="margin:0;background:#FFFFFF">
<div style="max-width:480px;margin:0 auto;padding:32px 24px;font-family:-apple-system,'Segoe UI',Roboto,Arial,sans-serif;word-break:break-word">
<p style="${SMALL};font-weight:600">${PRODUCT}</p>
<h1 style="${HEADING}">${escapeHtml(heading)}</h1>
<p style="${LINE}">${escapeHtml(line)}</p>
${restHtml}
</div>
</body>
</html>`;
}

export function writeMail(
  facts: MailFacts
): Pick<Mail, 'subject' | 'text' | 'html'> {
  const { senderName, categoryName, videoSeconds, threadUrl, unsubscribeUrl } =
    facts;
  const isVideo = videoSeconds !== null;
  const subject = `${senderName} sent you a ${isVideo ? 'video' : 'message'}`;
  const what = isVideo ? `Video, ${formatClock(videoSeconds)}` : 'Text message';
  const details = categoryName ? `${categoryName} · ${what}` : what;
  const action = isVideo ? 'Watch and reply' : 'Read and reply';
  const footer =
    "Replying to this email won't reach them. We won't email you about this conversation again until you have opened it.";
  return {
    subject,
    text: `${subject}.\n${details}\n\n${action}:\n${threadUrl}\n\n${footer}\n\nStop these emails from ${PRODUCT}:\n${unsubscribeUrl}\n`,
    html: layOut(
      subject,
      details,
      `<a class="action" style="${ACTION}" href="${escapeHtml(threadUrl)}">${action}</a>
<p style="${SMALL}">${footer} <a style="color:#0B6FB8" href="${escapeHtml(unsubscribeUrl)}">Stop these emails</a></p>`
    ),
  };
}

export const UNSUBSCRIBE_PAGES = {
  ask: layOut(
    'Stop emails about unread messages?',
    "You'll see new messages only when you open the app.",
    `<form method="post"><button class="action" style="${ACTION}">Stop these emails</button></form>`
  ),
  done: layOut(
    "We've stopped these emails",
    'You can turn them on again in Settings.'
  ),
  broken: layOut(
    "This link doesn't work",
    'Part of it may be missing. You can also turn these emails off in Settings.'
  ),
};
