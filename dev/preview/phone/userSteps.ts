import type { UserStep } from '../protocol';

const STEP_TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 50;

/** Elements that have a role without a `role` attribute. */
const IMPLICIT_ROLE_SELECTORS: Partial<Record<string, string>> = {
  button: 'button:not([role])',
  link: 'a:not([role])',
};

export function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Navigation keeps the screens behind the current one in the document, hidden from assistive technology. */
function listVisibleElements(selector: string): HTMLElement[] {
  return [...document.querySelectorAll<HTMLElement>(selector)].filter(
    (element) => element.checkVisibility() && element.closest('[aria-hidden="true"], [inert]') === null,
  );
}

function getAccessibleName(element: HTMLElement): string {
  const name = element.ariaLabel ?? element.getAttribute('placeholder') ?? element.innerText;
  return name.replace(/\s+/g, ' ').trim();
}

function findControl(selector: string, name: string): HTMLElement | undefined {
  const modal = listVisibleElements('dialog[open], [aria-modal="true"]').at(-1) ?? document.body;
  const controls = listVisibleElements(selector).filter(
    (element) => modal.contains(element) && !element.matches(':disabled, [aria-disabled="true"]'),
  );
  return (
    controls.find((element) => getAccessibleName(element) === name) ??
    controls.find((element) => getAccessibleName(element).includes(name))
  );
}

function findText(text: string): HTMLElement | undefined {
  // react-native-web renders each outermost <Text> with a `dir` attribute.
  return listVisibleElements('[dir="auto"], [aria-label], dialog').find((element) =>
    [element.textContent, element.ariaLabel].some((value) => value?.replace(/\s+/g, ' ').includes(text)),
  );
}

function findTarget(step: UserStep): HTMLElement | undefined {
  switch (step.kind) {
    case 'tap':
      return findControl(
        `[role="${step.role}"], ${IMPLICIT_ROLE_SELECTORS[step.role] ?? ':not(*)'}`,
        step.name,
      );
    case 'typeText':
      return findControl('input:not([type="checkbox"])', step.name);
    case 'waitForText':
      return findText(step.text);
  }
}

async function waitForTarget(step: UserStep): Promise<HTMLElement> {
  const deadline = performance.now() + STEP_TIMEOUT_MS;
  while (performance.now() < deadline) {
    const target = findTarget(step);
    if (target !== undefined) return target;
    await waitForDuration(POLL_INTERVAL_MS);
  }
  throw new Error(`No element for step=${JSON.stringify(step)} after ${STEP_TIMEOUT_MS} ms`);
}

function typeText(field: HTMLElement, text: string): void {
  field.focus();
  // React ignores a value that is assigned through the element's own setter, which it has replaced.
  Reflect.set(HTMLInputElement.prototype, 'value', text, field);
  field.dispatchEvent(new InputEvent('input', { bubbles: true }));
}

export async function playUserStep(step: UserStep): Promise<void> {
  const target = await waitForTarget(step);
  if (step.kind === 'tap') target.click();
  if (step.kind === 'typeText') typeText(target, step.text);
}
