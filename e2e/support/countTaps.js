/** Returns the number of taps that `performSteps` makes, including those that focus a field. */
export async function countTaps(page, performSteps) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    globalThis.addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  await performSteps();
  return counter.evaluate((state) => state.tapCount);
}
