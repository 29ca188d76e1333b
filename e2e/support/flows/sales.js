import { pressButton } from '../controls.js';

const SIGNATURE_POINT_COUNT = 48;

/** Turns the draft on the Proposal screen into a proposal. */
export function generateProposal(page) {
  return pressButton(page, /^(Generate proposal PDF|Gerar PDF da proposta)$/);
}

export function openTerms(page) {
  return pressButton(page, /^(Capture signature|Colher assinatura)$/);
}

export function getSignatureArea(page) {
  return page.getByRole('img', { name: /^(Signature area|Área de assinatura)$/ });
}

export async function acceptTerms(page) {
  await pressButton(page, /^(Agree and sign|Concordar e assinar)$/);
  await getSignatureArea(page).waitFor();
}

/** Draws a row of shrinking loops. */
export async function drawSignature(page) {
  const { x, y, width, height } = await getSignatureArea(page).boundingBox();
  for (let index = 0; index <= SIGNATURE_POINT_COUNT; index += 1) {
    const progress = index / SIGNATURE_POINT_COUNT;
    const angle = progress * 10 * Math.PI;
    const radius = 55 * (1 - 0.7 * progress);
    await page.mouse.move(
      x + width * (0.25 + 0.5 * progress) + 0.7 * radius * Math.sin(angle),
      y + height * 0.7 + radius * (Math.cos(angle) - 1),
    );
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

export async function confirmSignature(page) {
  await pressButton(page, /^(Sign contract|Assinar contrato)$/);
  await page.getByRole('heading', { name: /^(Contract signed|Contrato assinado)$/ }).waitFor();
}

/** Goes from the Proposal screen of a draft to the success screen, in four taps. */
export async function signContract(page) {
  await generateProposal(page);
  await openTerms(page);
  await acceptTerms(page);
  await drawSignature(page);
  await confirmSignature(page);
}
