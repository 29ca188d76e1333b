const BANNER_DURATION_MS = 8000;

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** Represents a system sheet or another app. Resolves when it is closed. */
export function showDialog({ title, text, actions = [] }) {
  const buttons = [...actions, { label: 'Close', onPress: () => dialog.close() }].map(
    ({ label, onPress }) => createElement('button', { onclick: onPress }, label),
  );
  const dialog = createElement(
    'dialog',
    { className: 'preview-dialog', ariaLabel: title },
    createElement('h2', {}, title),
    createElement('p', {}, text),
    createElement('footer', {}, ...buttons),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve();
    };
  });
}

export function showNotification({ title, body }, onPress) {
  const banner = createElement(
    'button',
    { className: 'preview-notification' },
    createElement('strong', {}, title),
    createElement('span', {}, body),
  );
  banner.onclick = () => {
    banner.remove();
    onPress();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  return banner;
}
