:root {
  color-scheme: light dark;
  --primary: light-dark(#003f75, #7db4e6);
  --on-primary: light-dark(#ffffff, #00213f);
  --primary-container: light-dark(#e3edf7, #14314d);
  --app-bar: light-dark(#003f75, #0b2238);
  --on-app-bar: #ffffff;
  --on-app-bar-variant: #c5d8ea;
  --app-bar-highlight: rgb(255 255 255 / 14%);
  --background: light-dark(#f3f4f6, #121212);
  --surface: light-dark(#ffffff, #1f1f1f);
  --surface-variant: light-dark(#f9fafb, #262729);
  --on-surface: light-dark(#111827, #f9fafb);
  --on-surface-variant: light-dark(#4b5563, #9ca3af);
  --outline: light-dark(#8b93a1, #6b7280);
  --outline-variant: light-dark(#e5e7eb, #33383f);
  --accent: #f5b83d;
  --error: light-dark(#cd060e, #fca5a5);
  --error-container: light-dark(#fee2e2, #451414);
  --warning: light-dark(#7c3d06, #fcd34d);
  --warning-container: light-dark(#fef3c7, #3d2e0a);
  --info: light-dark(#05636e, #5eead4);
  --info-container: light-dark(#e0f4f5, #0b3437);
  --success: light-dark(#1b5e20, #86efac);
  --success-container: light-dark(#dcfce7, #12331c);
  --radius-control: 8px;
  --radius-card: 12px;
}

[data-theme='light'] {
  color-scheme: light;
}

[data-theme='dark'] {
  color-scheme: dark;
}

/* A tone sets the colours of the chip, banner or timeline dot that carries it. */
.tone-neutral,
.tone-deactivated,
.tone-draft,
.tone-cancelled {
  --tone-text: light-dark(#374151, #d1d5db);
  --tone-container: var(--outline-variant);
  --tone-stripe: #9ca3af;
}

.tone-primary,
.tone-invited,
.tone-proposal {
  --tone-text: light-dark(#1e40af, #93c5fd);
  --tone-container: light-dark(#dbeafe, #172c54);
  --tone-stripe: #2563eb;
}

.tone-info,
.tone-signed {
  --tone-text: var(--info);
  --tone-container: var(--info-container);
  --tone-stripe: #087f8c;
}

.tone-warning,
.tone-submitted {
  --tone-text: var(--warning);
  --tone-container: var(--warning-container);
  --tone-stripe: #d97706;
}

.tone-success,
.tone-active,
.tone-approved {
  --tone-text: var(--success);
  --tone-container: var(--success-container);
  --tone-stripe: #2e7d32;
}

.tone-error,
.tone-rejected {
  --tone-text: light-dark(#950408, #fca5a5);
  --tone-container: var(--error-container);
  --tone-stripe: #cd060e;
}

*,
::before,
::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--on-surface);
  font:
    0.9375rem/1.45 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2,
h3,
p,
dl,
dd,
figure {
  margin: 0;
}

h1 {
  font-size: 1.5rem;
  line-height: 1.3;
  letter-spacing: -0.015em;
  overflow-wrap: anywhere;
}

h2 {
  font-size: 1.0625rem;
  font-weight: 600;
}

h3,
strong {
  font-size: inherit;
  font-weight: 600;
}

small {
  display: block;
  color: var(--on-surface-variant);
  font-size: 0.8125rem;
  font-weight: 400;
}

a {
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
}

a:hover,
p a {
  text-decoration: underline;
  text-underline-offset: 2px;
}

:focus-visible {
  outline: 2px solid var(--focus-color, var(--primary));
  outline-offset: 2px;
}

[hidden] {
  display: none !important;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentColor;
}

.muted {
  color: var(--on-surface-variant);
}

.multiline {
  white-space: pre-line;
  overflow-wrap: anywhere;
}

.nowrap {
  white-space: nowrap;
}

.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
