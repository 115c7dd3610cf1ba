import {
  type CompanyLink,
  type CompanyPreview,
  LINK_WORDS,
  PREVIEW_ELEMENT_ID,
  REFUSALS,
  categoryPath,
  companyPath,
  initialsOf,
  wordmarkAspect,
} from '@voicemail/contract';
import escapeHtml from 'escape-html';
import { CARD_SIZE, cardPath } from './card';

const SITE_NAME = 'Video Voicemail';
const LOGO_HEIGHT = 72;

/** The markup that a company's link adds to the web app's page. */
export function drawLinkPage(
  link: CompanyLink,
  company: CompanyPreview | null,
  origin: string
): { head: string; body: string } {
  // With no `<` left, no name can end the element.
  const data = JSON.stringify({ slug: link.slug, company }).replaceAll(
    '<',
    '\\u003c'
  );
  const tags = company
    ? previewTags(link, company, origin)
    : `<title>${LINK_WORDS.notFound}</title>`;
  return {
    head: `${tags}\n<script type="application/json" id="${PREVIEW_ELEMENT_ID}">${data}</script>`,
    body: `<main class="intro"><header>${SITE_NAME}</header><div class="columns">
${company ? identityOf(company) : `<h1>${LINK_WORDS.notFound}</h1>`}
<section>${company ? offerOf(company) : `<p>${LINK_WORDS.notFoundHint}</p>`}
<p id="opening" role="status">Opening…</p></section>
</div></main>`,
  };
}

/** What a text message or a post shows in place of the link. */
function previewTags(
  { greetingId }: CompanyLink,
  company: CompanyPreview,
  origin: string
): string {
  const { slug, name, serviceType, city, state } = company;
  const category = company.categories.find(({ id }) => id === greetingId);
  const title = category ? `${name}: ${category.name}` : name;
  const offer = company.accepting
    ? LINK_WORDS.invitation(name)
    : `${REFUSALS.not_accepting.message}.`;
  const description = `${serviceType} in ${city}, ${state}. ${offer}`;
  const path = category ? categoryPath(slug, category.id) : companyPath(slug);
  const openGraph = {
    type: 'website',
    site_name: SITE_NAME,
    title,
    description,
    url: origin + path,
    image: origin + cardPath(company),
    'image:type': 'image/png',
    'image:width': CARD_SIZE.width,
    'image:height': CARD_SIZE.height,
    'image:alt': name,
  };
  return [
    `<title>${escapeHtml(title)}</title>`,
    `<meta name="description" content="${escapeHtml(description)}">`,
    '<meta name="twitter:card" content="summary_large_image">',
    ...Object.entries(openGraph).map(
      ([key, value]) =>
        `<meta property="og:${key}" content="${escapeHtml(String(value))}">`
    ),
  ].join('\n');
}

function identityOf(company: CompanyPreview): string {
  const { name, logoUrl, serviceType, city, state } = company;
  const aspect = wordmarkAspect(company);
  const avatar = logoUrl
    ? `<img class="logo" width="${LOGO_HEIGHT * (aspect ?? 1)}" src="${escapeHtml(logoUrl)}" alt="">`
    : `<span class="avatar" aria-hidden="true">${escapeHtml(initialsOf(name))}</span>`;
  return `<div class="identity${aspect ? ' stacked' : ''}">${avatar}<div>
<h1>${escapeHtml(name)}</h1>
<p class="trade">${escapeHtml(serviceType)}</p>
<p class="town">${escapeHtml(`${city}, ${state}`)}</p>
</div></div>`;
}

function offerOf({ name, accepting, categories }: CompanyPreview): string {
  if (!accepting) {
    return `<p class="closed">${REFUSALS.not_accepting.message}</p>`;
  }
  const items = categories.map(({ name }) => `<li>${escapeHtml(name)}</li>`);
  const list = items.length > 0 ? `<ul>${items.join('')}</ul>` : '';
  return `<p>${escapeHtml(LINK_WORDS.invitation(name))}</p>${list}`;
}
