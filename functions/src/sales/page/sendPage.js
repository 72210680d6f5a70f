import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import Mustache from 'mustache';
import { FONTS } from './fonts';
import layoutStyles from './templates/layouts.css';
import listingStyles from './templates/listing.css';
import pageStyles from './templates/page.css';
import enquiryForm from './templates/enquiryForm.mustache';
import gallery from './templates/gallery.mustache';
import layout from './templates/layout.mustache';
import listing from './templates/listing.mustache';
import message from './templates/message.mustache';
import script from './templates/script.mustache';

const CONTENT_TEMPLATES = { listing, message };
const STYLES = [pageStyles, listingStyles, layoutStyles].join('\n');
const ENTITY_BY_CHARACTER = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** Mustache also escapes "/" and "=", which some link previews do not decode in an image address. */
function escapeHtml(value) {
  return String(value).replace(/[&<>"']/g, (character) => ENTITY_BY_CHARACTER[character]);
}

function buildSecurityPolicy(nonce) {
  return [
    "default-src 'none'",
    `style-src 'nonce-${nonce}'`,
    `script-src 'nonce-${nonce}'`,
    "img-src 'self' data:",
    "media-src 'self'",
    "font-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Sends the template `templateName` with the values in `view`. A page is never cached, so withdrawal is immediate. */
export function sendPage({ request, response, basePath }, { status = 200, templateName, view }) {
  const nonce = randomUUID();
  const html = Mustache.render(
    layout,
    { ...view, basePath, nonce, fonts: FONTS, styles: STYLES },
    { content: CONTENT_TEMPLATES[templateName], enquiryForm, gallery, script },
    { escape: escapeHtml },
  );
  response.status(status).type('html').vary('Accept-Encoding');
  response.set({ 'Cache-Control': 'no-store', 'Content-Security-Policy': buildSecurityPolicy(nonce) });
  if (request.acceptsEncodings('gzip')) {
    response.set('Content-Encoding', 'gzip').send(gzipSync(html));
  } else {
    response.send(html);
  }
}

/** Sends a page that holds one message: `{ title, text, quote?, linkPath?, linkTitle? }`. */
export function sendMessage(context, { status, ...view }) {
  sendPage(context, { status, templateName: 'message', view });
}
