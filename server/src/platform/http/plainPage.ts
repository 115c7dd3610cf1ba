import escapeHtml from 'escape-html';

interface PlainPage {
  title: string;
  text: string;
  link: { label: string; href: string };
  scriptUrl?: string;
}

const STYLE = `
:root { --page: #fff; --text: #0f1419; --accent: #0b6fb8 }
@media (prefers-color-scheme: dark) { :root { --page: #15202b; --text: #e7ebed; --accent: #3db0f5 } }
body { margin: 0; min-height: 90vh; display: grid; place-items: center; background: var(--page); color: var(--text); font: 16px/1.4 system-ui, sans-serif }
main { max-width: 340px; padding: 24px; text-align: center }
h1 { font-size: 20px }
a { display: block; margin-top: 24px; padding: 13px 16px; border-radius: 8px; background: var(--accent); color: var(--page); font-weight: 600; text-decoration: none }`;

/** A page that says one thing and offers one way on, without the web app. */
export function plainPage({ title, text, link, scriptUrl }: PlainPage): string {
  return `<!doctype html>
<html lang="en-US">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(title)}</title>
<style>${STYLE}</style>
<main>
<h1>${escapeHtml(title)}</h1>
<p>${escapeHtml(text)}</p>
<a href="${escapeHtml(link.href)}">${escapeHtml(link.label)}</a>
</main>
${scriptUrl ? `<script src="${escapeHtml(scriptUrl)}"></script>` : ''}
</html>`;
}
