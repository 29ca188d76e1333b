/** Returns a validation error's messages by field. Rethrows any other error. */
export function translateFieldErrors(response, error) {
  if (!error.fieldErrors) throw error;
  const translateEntry = ([field, code]) => [field, response.locals.t(`validation.${code}`)];
  return Object.fromEntries(Object.entries(error.fieldErrors).map(translateEntry));
}
