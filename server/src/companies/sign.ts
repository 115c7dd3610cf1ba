import escapeHtml from 'escape-html';
import { logoUrlOf } from './present';
import type { CompanyRow } from './tables';

const STYLE = `
  @page { margin: 0.6in }
  body { margin: 0 auto; max-width: 7in; padding: 16px; background: #fff; color: #0F1419; font: 18px/1.35 system-ui, sans-serif; text-align: center; overflow-wrap: anywhere }
  main { border: 3px solid; border-radius: 18px; padding: 5% }
  h1 { margin: 0; font-size: clamp(28px, 7vw, 48px); line-height: 1.15 }
  h2 { margin: 16px 0 0; color: #0B6FB8; font-size: clamp(22px, 5vw, 34px) }
  p { margin: 8px 0 }
  .logo { max-width: 60%; max-height: 1.1in; margin-bottom: 12px }
  .code { width: 4in; max-width: 100% }
  .tip { margin-bottom: 16px; color: #536471; font-size: 16px }
  @media print { .tip { display: none } }`;

/** One sheet for a van, a counter or a yard. */
export function drawSign(company: CompanyRow, link: string): string {
  const name = escapeHtml(company.name);
  const logoUrl = logoUrlOf(company);
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Sign for ${name}</title>
<style>${STYLE}</style>
<p class="tip">Choose Print in your browser's menu.</p>
<main>
  ${logoUrl ? `<img class="logo" src="${logoUrl}" alt="">` : ''}
  <h1>${name}</h1>
  <p>${escapeHtml(`${company.serviceType} · ${company.city}, ${company.state}`)}</p>
  <h2>Show us the job in a video</h2>
  <img class="code" src="qr.png" alt="QR code of the link below">
  <p>Point your phone's camera at the code, or go to</p>
  <p><strong>${escapeHtml(link.replace(/^https?:\/\//, ''))}</strong></p>
</main>
</html>`;
}
