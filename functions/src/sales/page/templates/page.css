:root {
  color-scheme: light;
  --background: #f4f7f2;
  --surface: #fff;
  --border: #dde5db;
  --text: #16241c;
  --text-muted: #58675e;
  --primary: #23593f;
  --primary-muted: #dcebdf;
  --on-primary: #fff;
  --accent: #875a16;
  --accent-muted: #f7ecd6;
  --sire: #275c8c;
  --sire-muted: #e1ecf7;
  --dam: #8a3b6b;
  --dam-muted: #f6e5ef;
  --danger: #b0322a;
  --serif: Fraunces, Georgia, serif;
  --gutter: 16px;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --background: #0e1511;
    --surface: #18221c;
    --border: #2c3a31;
    --text: #eaf1eb;
    --text-muted: #9daea3;
    --primary: #8fd0a8;
    --primary-muted: #1f3a2b;
    --on-primary: #0c2417;
    --accent: #e4bc74;
    --accent-muted: #3a2f18;
    --sire: #93c0ec;
    --sire-muted: #1b3044;
    --dam: #e6a5cb;
    --dam-muted: #3d2233;
    --danger: #f59a90;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font: 600 2.5rem/1.12 var(--serif);
}

h2 {
  margin-bottom: 12px;
  font: 600 1.5rem/1.25 var(--serif);
}

:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

.muted {
  color: var(--text-muted);
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 50px;
  padding: 6px 18px;
  border: 1px solid var(--primary);
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:hover,
.button:disabled {
  filter: brightness(0.94);
}

.button.secondary {
  border-color: var(--border);
  background: var(--surface);
  color: var(--text);
}

.site-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  max-width: 1200px;
  margin: auto;
  padding: 14px var(--gutter);
}

.stable-name {
  font: 600 1.25rem/1.3 var(--serif);
}

.overline {
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.site-footer {
  padding: 32px var(--gutter);
  color: var(--text-muted);
  font-size: 0.8125rem;
  text-align: center;
}

.message {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 16px;
  max-width: 460px;
  min-height: 85vh;
  margin: auto;
  padding: 32px 24px;
  text-align: center;
}

.message svg {
  border-radius: 50%;
}

.message .sky {
  fill: var(--primary-muted);
}

.message h1 {
  font-size: 1.875rem;
}

.message blockquote {
  width: 100%;
  padding: 16px;
  border-radius: 14px;
  background: var(--surface);
  text-align: left;
  white-space: pre-wrap;
}

.enquiry {
  margin: 24px var(--gutter) 0;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
  scroll-margin-top: 16px;
}

.enquiry label {
  display: block;
  margin: 14px 0 6px;
  color: var(--text-muted);
  font-size: 0.875rem;
  font-weight: 600;
}

.enquiry input,
.enquiry textarea {
  display: block;
  width: 100%;
  min-height: 48px;
  padding: 11px 14px;
  border: 1px solid var(--text-muted);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

.enquiry textarea {
  resize: vertical;
}

.enquiry [aria-invalid] {
  border-color: var(--danger);
}

.error {
  margin-top: 6px;
  color: var(--danger);
  font-size: 0.875rem;
}

.form-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 18px 0 12px;
}

.form-actions .button {
  flex-grow: 1;
}

.small-print {
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.honeypot,
.print-only {
  display: none;
}
