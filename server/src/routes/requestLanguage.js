/** Returns the supported language that `Accept-Language` prefers, and pt-BR if it names neither. */
export function getAcceptedLanguage(request) {
  return request.acceptsLanguages('pt', 'en') === 'en' ? 'en' : 'pt-BR';
}
