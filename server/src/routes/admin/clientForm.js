import {
  formatPhone,
  formatPostalCode,
  formatTaxId,
  pickFields,
  SEXES,
  STATE_CODES,
} from '@soleira/domain';
import { Router } from 'express';
import { ConflictError } from '../../errors.js';
import { translateFieldErrors } from '../../pages/fieldErrors.js';
import { setFlash } from '../../pages/flash.js';
import { readFields, readText } from '../../pages/input.js';
import { renderPage } from '../../pages/render.js';
import {
  EDITABLE_CLIENT_FIELDS,
  editClient,
  pickClientChanges,
} from '../../services/backOffice/clients.js';

/** The form posts back `initialValues`, which tell the admin's changes from anyone else's. */
function buildForm(client) {
  const values = {
    ...pickFields(client, EDITABLE_CLIENT_FIELDS),
    taxId: formatTaxId(client.taxId),
    phone: formatPhone(client.phone),
    postalCode: formatPostalCode(client.postalCode),
  };
  return { values, initialValues: values, baseVersion: client.version };
}

function readForm(body) {
  const readInitialValue = (field) => [field, readText(body, `initial.${field}`)];
  return {
    values: readFields(body, EDITABLE_CLIENT_FIELDS),
    initialValues: Object.fromEntries(EDITABLE_CLIENT_FIELDS.map(readInitialValue)),
    baseVersion: Number(readText(body, 'baseVersion')),
  };
}

/** Moves the admin's changes onto the client's current version, for review before another save. */
function rebaseForm({ values, initialValues }, client) {
  const currentForm = buildForm(client);
  const editedFields = Object.keys(pickClientChanges(initialValues, values));
  const editedValues = pickFields(values, editedFields);
  const concurrentChanges = Object.keys(pickClientChanges(initialValues, client)).map((field) => ({
    field,
    savedValue: currentForm.values[field],
    typedValue: editedValues[field],
  }));
  return { ...currentForm, values: { ...currentForm.values, ...editedValues }, concurrentChanges };
}

function renderForm(response, client, form) {
  renderPage(response, 'clients/form', {
    title: response.locals.t('clientForm.title'),
    client,
    sexes: SEXES,
    stateCodes: STATE_CODES,
    errors: {},
    concurrentChanges: null,
    ...form,
  });
}

export function createClientFormRouter(context) {
  const router = Router();

  router.get('/', ({ clientRecord: client }, response) => {
    renderForm(response, client, buildForm(client));
  });

  router.post('/', ({ clientRecord: client, user, body }, response) => {
    const form = readForm(body);
    const changes = pickClientChanges(form.initialValues, form.values);
    try {
      editClient(context, user, { clientId: client.id, baseVersion: form.baseVersion, changes });
    } catch (error) {
      const nextForm =
        error instanceof ConflictError
          ? rebaseForm(form, error.serverRecord)
          : { ...form, errors: translateFieldErrors(response, error) };
      return renderForm(response.status(error.status), client, nextForm);
    }
    setFlash(response, response.locals.t('clientForm.saved'));
    response.redirect(303, `/admin/clients/${client.id}`);
  });

  return router;
}
