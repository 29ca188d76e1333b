import { buildClient, buildDependent } from '../../../domain/test/builders.js';

const TEXT_FIELD_LABELS = {
  name: /^(Full name|Nome completo)$/,
  taxId: /^CPF$/,
  birthDate: /^(Birth date|Data de nascimento)$/,
  phone: /^(Phone|Telefone)$/,
  street: /^(Street|Rua)$/,
  number: /^(Number|Número)$/,
  postalCode: /^CEP$/,
  district: /^(District|Bairro)$/,
  city: /^(City|Cidade)$/,
};

const SELECT_FIELD_LABELS = {
  sex: /^(Sex|Sexo)$/,
  state: /^(State|UF)$/,
  relationship: /^(Relationship|Parentesco)$/,
};

async function fillFields(page, record) {
  for (const [field, name] of Object.entries(TEXT_FIELD_LABELS)) {
    if (record[field]) await page.getByRole('textbox', { name }).fill(record[field]);
  }
  for (const [field, name] of Object.entries(SELECT_FIELD_LABELS)) {
    if (record[field]) await page.getByRole('combobox', { name }).selectOption(record[field]);
  }
}

function waitForClientDetail(page) {
  return page.getByRole('button', { name: /^(New simulation|Nova simulação)$/ }).waitFor();
}

export function openClientsTab(page) {
  return page.getByRole('tab', { name: /Cliente?s$/ }).click();
}

/** Starts on any tab. */
export async function openNewClientForm(page) {
  await openClientsTab(page);
  await page.getByRole('button', { name: /^(New client|Novo cliente)$/ }).click();
}

/** Fills the open Client form with `buildClient(overrides)`. */
export function fillClientForm(page, overrides) {
  return fillFields(page, buildClient(overrides));
}

/** Fills the open Dependent form with `buildDependent(overrides)`. */
export function fillDependentForm(page, overrides) {
  return fillFields(page, buildDependent(overrides));
}

/** Presses Save and waits until that form has closed, even if another form follows it. */
export async function saveForm(page) {
  const button = await page.getByRole('button', { name: /^(Save|Salvar)$/ }).elementHandle();
  await button.click();
  await button.waitForElementState('hidden');
}

/** Starts on any tab and ends on Client detail. */
export async function registerClient(page, overrides) {
  await openNewClientForm(page);
  await fillClientForm(page, overrides);
  await saveForm(page);
  await waitForClientDetail(page);
}

/** Starts on any tab and ends on Client detail. */
export async function openClient(page, name) {
  await openClientsTab(page);
  await page.getByRole('searchbox').fill(name);
  await page.getByText(/^1 cliente?$/).waitFor();
  await page.getByRole('button', { name }).click();
  await waitForClientDetail(page);
}

/** Starts and ends on Client detail. */
export async function addDependent(page, overrides) {
  await page.getByRole('button', { name: /^(Add dependent|Adicionar dependente)$/ }).click();
  await fillDependentForm(page, overrides);
  await saveForm(page);
}

/** Picks `date` (2027-03-01) and `time` (14:30) in the open Log contact form. */
export async function pickFollowUp(page, { date, time }) {
  await page.getByRole('button', { name: /^(Choose date|Escolher data)$/ }).click();
  for (const text of [date, time]) {
    await page.getByTestId('date-picker-input').fill(text);
    await page.getByTestId('date-picker-confirm').click();
  }
}

/** Starts and ends on a screen with a Log contact button. `outcome` is a label. */
export async function logContact(page, { outcome = /^Interes(ted|sado)$/, note, followUp } = {}) {
  await page.getByRole('button', { name: /^(Log contact|Registrar contato)$/ }).click();
  await page.getByRole('radio', { name: outcome, exact: true }).click();
  if (note) await page.getByRole('textbox', { name: /^(Note|Anotação)$/ }).fill(note);
  if (followUp) await pickFollowUp(page, followUp);
  await saveForm(page);
}
