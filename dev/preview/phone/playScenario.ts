import type { Session } from '../pageSession';
import type { SerializedStep } from '../protocol';
import { playUserStep, waitForDuration } from './userSteps';

const IDLE_DURATION_MS = 300;
/** A run calls ports until it ends, and a looping animation changes the document while it is shown. */
const MAX_CALL_ATTEMPT_COUNT = 40;
const MAX_MUTATION_ATTEMPT_COUNT = 5;

async function waitUntilUnchanged(getCount: () => Promise<number>, maxAttemptCount: number): Promise<void> {
  let count = await getCount();
  for (let attempt = 0; attempt < maxAttemptCount; attempt++) {
    const previousCount = count;
    await waitForDuration(IDLE_DURATION_MS);
    count = await getCount();
    if (count === previousCount) return;
  }
}

async function waitUntilIdle(session: Session): Promise<void> {
  await waitUntilUnchanged(session.server.getCallCount, MAX_CALL_ATTEMPT_COUNT);

  let mutationCount = 0;
  const observer = new MutationObserver(() => mutationCount++);
  observer.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
  await waitUntilUnchanged(async () => {
    await document.fonts.ready;
    await Promise.allSettled([...document.images].map((image) => image.decode()));
    return mutationCount;
  }, MAX_MUTATION_ATTEMPT_COUNT);
  observer.disconnect();
}

/** Sets `<html data-rendered-theme>` whenever the page is ready for a screenshot in that theme. */
function reportRenderedTheme(session: Session): void {
  const darkThemeQuery = matchMedia('(prefers-color-scheme: dark)');
  async function reportWhenIdle() {
    const theme = darkThemeQuery.matches ? 'dark' : 'light';
    await waitUntilIdle(session);
    document.documentElement.dataset.renderedTheme = theme;
  }
  darkThemeQuery.addEventListener('change', () => void reportWhenIdle());
  void reportWhenIdle();
}

export async function playScenario(session: Session, steps: SerializedStep[]): Promise<void> {
  try {
    for (const [index, step] of steps.entries()) {
      await (step.kind === 'action' ? session.server.runActionStep(index) : playUserStep(step));
    }
  } finally {
    // After a failed step too: a screenshot shows where the scenario stopped.
    reportRenderedTheme(session);
  }
}
