const submittedForms = new Set();
// A form that the server refused holds unsaved input from the start.
const changedForms = new Set(
  document.querySelectorAll(
    '[data-warn-unsaved]:has([aria-invalid="true"], [data-concurrent-edit])',
  ),
);

document.addEventListener('click', ({ target }) => {
  const opener = target.closest('[data-open-dialog]');
  if (opener) document.getElementById(opener.dataset.openDialog).showModal();
  target.closest('[data-close-dialog]')?.closest('dialog').close();
});

// A double click must not post a form twice.
document.addEventListener('submit', (event) => {
  const form = event.target;
  if (form.method !== 'post') return;
  if (submittedForms.has(form)) event.preventDefault();
  submittedForms.add(form);
  changedForms.delete(form);
  // The page remains if the user stops the navigation, so the form must become usable again.
  setTimeout(() => submittedForms.delete(form), 5000);
});

document.addEventListener('input', ({ target }) => {
  if (target.form?.hasAttribute('data-warn-unsaved')) changedForms.add(target.form);
});

window.addEventListener('beforeunload', (event) => {
  if (changedForms.size > 0) event.preventDefault();
});

document.querySelector('dialog[data-open-on-load]')?.showModal();
document.querySelector('[aria-invalid="true"]')?.focus();
