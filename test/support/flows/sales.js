import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { fillField, openTab, pressButton, pressText } from '../interactions';

const SIGNATURE_POINTS = [100, 140, 180, 220, 260].map((x, index) => ({
  x,
  y: index % 2 === 0 ? 140 : 60,
}));

export function waitForSaleDetail() {
  return screen.findByText('Contacts');
}

/** Starts on any tab and ends on Sale detail. The client must have exactly one sale. */
export async function openSale(clientName = 'Marina Albuquerque') {
  await openTab('Sales');
  await pressText(clientName);
  await waitForSaleDetail();
}

/** Starts on any tab and ends on the Proposal screen of the client's draft or proposal. */
export async function openProposal(clientName) {
  await openSale(clientName);
  await pressButton('Continue sale');
}

/** Turns the draft on the Proposal screen into a proposal. */
export async function generateProposal() {
  await pressButton('Generate proposal PDF');
  await screen.findByText('Capture signature');
}

/** Goes from the Proposal screen through the terms. */
export async function openSignaturePad() {
  await pressButton('Capture signature');
  await pressButton('Agree and sign');
  await screen.findByLabelText('Signature area');
}

export function drawStroke(points = SIGNATURE_POINTS) {
  return act(async () => fireGestureHandler(getByGestureTestId('signature-gesture'), points));
}

/** Goes from the signature pad to the success screen. */
export async function signOnPad() {
  await drawStroke();
  await pressButton('Sign contract');
  await screen.findByText('Contract signed');
}

/** Goes from the Proposal screen of a draft to the success screen. */
export async function signContract() {
  await generateProposal();
  await openSignaturePad();
  await signOnPad();
}

/** Starts on Sale detail, as a supervisor. */
export async function rejectSale(reason) {
  await pressButton('Reject');
  await fillField('Reason for rejection', reason);
  await pressButton('Reject sale');
}
