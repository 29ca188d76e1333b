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
import { buildEditForm, readEditForm, rebaseEditForm } from '../../pages/editForm.js';
import { translateFieldErrors } from '../../pages/fieldErrors.js';
import { setFlash } from '../../pages/flash.js';
import { readText } from '../../pages/input.js';
import { renderPage } from '../../pages/render.js';
import {
  EDITABLE_CLIENT_FIELDS,
  editClient,
  pickClientChanges,
} from '../../services/backOffice/clients.js';

function formatFormValues(client) {
  return {
    ...pickFields(client, EDITABLE_CLIENT_FIELDS),
    taxId: formatTaxId(client.taxId),
    phone: formatPhone(client.phone),
    postalCode: formatPostalCode(client.postalCode),
  };
}

function renderForm(response, client, form) {
  renderPage(response, 'clients/form', {
    title: response.locals.t('clientForm.title'),
    client,
    sexes: SEXES,
    stateCodes: STATE_CODES,
    baseVersion: client.version,
    ...form,
  });
}

export function createClientFormRouter(context) {
  const router = Router();

  router.get('/', ({ clientRecord: client }, response) => {
    renderForm(response, client, buildEditForm(formatFormValues(client)));
  });

  router.post('/', ({ clientRecord: client, user, body }, response) => {
    const form = readEditForm(body, EDITABLE_CLIENT_FIELDS);
    const baseVersion = Number(readText(body, 'baseVersion'));
    const changes = pickClientChanges(form.initialValues, form.values);
    try {
      editClient(context, user, { clientId: client.id, baseVersion, changes });
    } catch (error) {
      const nextForm =
        error instanceof ConflictError
          ? rebaseEditForm(form, formatFormValues(client), pickClientChanges)
          : { ...form, baseVersion, errors: translateFieldErrors(response, error) };
      return renderForm(response.status(error.status), client, nextForm);
    }
    setFlash(response, response.locals.t('clientForm.saved'));
    response.redirect(303, `/admin/clients/${client.id}`);
  });

  return router;
}
