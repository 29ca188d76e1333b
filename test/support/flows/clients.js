import { screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';

import { describeField } from '@i18n/fieldValues';
import { createTranslator } from '@i18n/translator';

import { buildClient, buildDependent } from '../../../domain/test/builders';
import { pickDate } from '../../fakes/pickDate';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  pressText,
  selectOption,
  waitUntilAbsent,
} from '../interactions';

const { t } = createTranslator('en');

const SELECT_FIELDS = ['sex', 'state', 'relationship'];
const REQUIRED_CLIENT_FIELDS = [
  ...['name', 'taxId', 'birthDate', 'sex', 'phone'],
  ...['street', 'number', 'postalCode', 'district', 'city', 'state'],
];

async function fillFields(record, fields) {
  for (const field of fields) {
    const enterValue = SELECT_FIELDS.includes(field) ? selectOption : fillField;
    await enterValue(t(`common.fields.${field}`), describeField(t, record, field));
  }
}

/** Fills the open Client form with `buildClient(overrides)`. */
export function fillClientForm(overrides) {
  return fillFields(buildClient(overrides), REQUIRED_CLIENT_FIELDS);
}

/** Fills the open Dependent form with `buildDependent(overrides)`. */
export function fillDependentForm(overrides) {
  return fillFields(buildDependent(overrides), ['name', 'birthDate', 'taxId', 'relationship']);
}

/** Presses Save and waits until the form has closed. */
export async function saveForm() {
  await pressButton('Save');
  await waitUntilAbsent(() => screen.queryByLabelText('Save'));
}

export function waitForClientDetail() {
  return screen.findByLabelText('New simulation');
}

/** Starts on any tab. */
export async function openNewClientForm() {
  await openTab('Clients');
  await pressButton('New client');
}

/** Starts on any tab and ends on Client detail. */
export async function registerClient(overrides) {
  await openNewClientForm();
  await fillClientForm(overrides);
  await saveForm();
  await waitForClientDetail();
}

/** Starts on any tab and ends on Client detail. */
export async function openClient(name) {
  await openTab('Clients');
  await pressText(name);
  await waitForClientDetail();
}

/** Starts and ends on Client detail. */
export async function addDependent(overrides) {
  await pressButton('Add dependent');
  await fillDependentForm(overrides);
  await saveForm();
}

/** Picks the Date `followUpAt`, to the minute, in the open Log contact form. */
export async function pickFollowUp(followUpAt) {
  await pressButton('Choose date');
  await pickDate(format(followUpAt, 'yyyy-MM-dd'));
  await pickDate(format(followUpAt, 'HH:mm'));
}

/** Starts and ends on a screen with a Log contact button. `type` and `outcome` are labels. */
export async function logContact({ type, outcome = 'Interested', note, followUpAt } = {}) {
  await pressButton('Log contact');
  if (type) await pressControl('radio', type);
  await pressControl('radio', outcome);
  if (note) await fillField('Note', note);
  if (followUpAt) await pickFollowUp(followUpAt);
  await saveForm();
}
