/** Returns a field of a query or form body: empty if absent, and the last value if repeated. */
export function readText(source, name) {
  const value = [source?.[name]].flat().at(-1);
  // Browsers submit a text area's line breaks as CRLF.
  return typeof value === 'string' ? value.replaceAll('\r\n', '\n') : '';
}

/** Returns the trimmed text of each field in `names`. */
export function readFields(source, names) {
  return Object.fromEntries(names.map((name) => [name, readText(source, name).trim()]));
}

/** Returns the field's value if it is one of `options`, else an empty string. */
export function readOption(source, name, options) {
  const value = readText(source, name);
  return options.includes(value) ? value : '';
}
