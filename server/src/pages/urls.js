/** Returns `pathname` with the non-empty `parameters` as its query string. */
export function buildUrl(pathname, parameters) {
  const query = new URLSearchParams(Object.entries(parameters).filter(([, value]) => value));
  return query.size > 0 ? `${pathname}?${query}` : pathname;
}

/** Returns the relative `url` with `changes` applied to its query. An empty value removes one. */
export function updateUrl(url, changes) {
  const { pathname, searchParams } = new URL(url, 'http://localhost');
  const { language, theme, ...parameters } = Object.fromEntries(searchParams);
  return buildUrl(pathname, { ...parameters, ...changes });
}
