import { readFileSync } from 'node:fs';

const iconsByName = new Map();

/** Returns a Material Design icon, such as `account-outline`, as decorative inline SVG. */
export function renderIcon(name) {
  if (!iconsByName.has(name)) {
    const svg = readFileSync(new URL(import.meta.resolve(`@mdi/svg/svg/${name}.svg`)), 'utf8');
    iconsByName.set(name, svg.replace(`id="mdi-${name}"`, 'class="icon" aria-hidden="true"'));
  }
  return iconsByName.get(name);
}
