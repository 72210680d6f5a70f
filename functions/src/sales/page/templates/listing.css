.sold-banner {
  display: flex;
  align-items: baseline;
  gap: 12px;
  width: 100%;
  padding: 14px 16px;
  border-radius: 14px;
  background: var(--accent-muted);
  color: var(--accent);
}

.sold-banner strong {
  flex: none;
  font: 600 1.5rem/1.2 var(--serif);
}

.main-photo {
  position: relative;
  display: block;
  aspect-ratio: 3 / 2;
  overflow: hidden;
  background: var(--primary-muted);
  cursor: zoom-in;
}

.main-photo img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.main-photo .backdrop {
  display: none;
}

/* Cropping an upright photo would cut off the horse's head or legs. */
.main-photo.portrait img {
  object-fit: contain;
}

.main-photo.portrait .backdrop {
  display: block;
  object-fit: cover;
  filter: blur(28px) brightness(0.8);
  scale: 1.25;
}

.thumbnails {
  display: flex;
  gap: 8px;
  padding: 12px var(--gutter) 4px;
  overflow-x: auto;
  scrollbar-width: thin;
}

.thumbnails a {
  position: relative;
  flex: none;
  width: 83px;
  aspect-ratio: 7 / 5;
  overflow: hidden;
  border-radius: 10px;
}

.thumbnails [aria-current='true'] {
  box-shadow:
    0 0 0 1px var(--background),
    0 0 0 3px var(--primary);
}

/* Lazy loading alone fetches thumbnails that are far outside a phone's screen. */
@media (scripting: enabled) and (max-width: 470px) {
  .thumbnails:not(.scrolled) a:nth-child(n + 6) img {
    display: none;
  }
}

.thumbnails img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.video-link {
  background: #000;
}

.video-link img {
  opacity: 0.55;
}

.video-link::after {
  content: '';
  position: absolute;
  inset: 0;
  width: 16px;
  height: 20px;
  margin: auto;
  background: #fff;
  clip-path: polygon(0 0, 100% 50%, 0 100%);
}

.summary {
  padding: 12px var(--gutter) 0;
}

.short-pedigree {
  color: var(--text-muted);
  font-size: 1.0625rem;
}

.attributes {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(5.5rem, 30%), 1fr));
  gap: 12px 8px;
  margin-top: 12px;
  padding: 14px 0;
  border-block: 1px solid var(--border);
}

.attributes dt,
.price span {
  color: var(--text-muted);
  font:
    0.8125rem/1.4 Inter,
    system-ui,
    sans-serif;
}

.attributes dd,
.registrations dd {
  font-weight: 600;
}

.details {
  display: grid;
  align-content: start;
  gap: 28px;
  padding: 18px var(--gutter) 24px;
}

.description {
  max-width: 68ch;
  line-height: 1.6;
  white-space: pre-line;
}

video {
  display: block;
  width: 100%;
  aspect-ratio: 16 / 9;
  margin-top: 12px;
  border-radius: 14px;
  background: #000;
  scroll-margin-top: 64px;
}

.pedigree {
  display: grid;
  grid-auto-flow: column;
  grid-template: repeat(8, minmax(46px, auto)) / repeat(3, 1fr);
  gap: 5px;
}

.pedigree div {
  display: flex;
  flex-direction: column;
  justify-content: center;
  padding: 4px 10px;
  border-radius: 11px;
}

.pedigree dt {
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.pedigree dd {
  color: var(--text);
  font: 600 1em/1.25 var(--serif);
}

.generation-1 {
  grid-row: span 4;
  font-size: 1.0625rem;
}

.generation-2 {
  grid-row: span 2;
  font-size: 0.9375rem;
}

.generation-3 {
  font-size: 0.875rem;
}

.sire {
  background: var(--sire-muted);
  color: var(--sire);
}

.dam {
  background: var(--dam-muted);
  color: var(--dam);
}

.unknown {
  border: 1px dashed var(--border);
  background: none;
}

.unknown dd {
  color: var(--text-muted);
  font: inherit;
  font-size: 0.8125rem;
}

.registrations div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding: 10px 0;
  border-top: 1px solid var(--border);
}

.offer {
  position: sticky;
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 12px var(--gutter);
  border-block: 1px solid var(--border);
  background: var(--surface);
}

.offer .button {
  flex-grow: 1;
}

.price {
  flex-grow: 4;
  font: 600 1.375rem/1.2 var(--serif);
}

.price span {
  display: block;
}
