import { ApiError } from '../errors.js';
import { renderCardPage, renderPage } from './render.js';

const ERROR_PAGES = {
  400: { key: 'badRequest', icon: 'alert-circle-outline' },
  403: { key: 'forbidden', icon: 'shield-lock-outline' },
  404: { key: 'notFound', icon: 'map-marker-question-outline' },
  413: { key: 'tooLarge', icon: 'file-alert-outline' },
  429: { key: 'rateLimited', icon: 'timer-sand' },
  500: { key: 'internal', icon: 'server-off' },
};

export function throwNotFound(request) {
  throw new ApiError('not_found', `path ${request.path} was not found`);
}

export function createErrorPageHandler({ logger }) {
  return (error, request, response, _next) => {
    const status = error.status >= 400 && error.status < 500 ? error.status : 500;
    if (status === 500) logger.error({ err: error, method: request.method, path: request.path });
    // Closing the connection marks a partial download as failed in the browser.
    if (response.headersSent) return response.destroy();

    const { t, currentUser } = response.locals;
    const { key, icon } = ERROR_PAGES[status] ?? ERROR_PAGES[400];
    const renderErrorPage = currentUser ? renderPage : renderCardPage;
    renderErrorPage(response.status(status), 'error', {
      title: t(`errorPages.${key}.title`),
      text: t(`errorPages.${key}.text`),
      icon,
    });
  };
}
