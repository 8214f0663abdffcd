import type { Session } from '../pageSession';
import type { SerializedStep } from '../protocol';
import { playUserStep, waitForDuration } from './userSteps';

const IDLE_DURATION_MS = 300;
/** A looping animation changes the document for as long as it is shown. */
const MAX_IDLE_ATTEMPT_COUNT = 6;

async function waitUntilIdle(session: Session): Promise<void> {
  let mutationCount = 0;
  const observer = new MutationObserver(() => mutationCount++);
  observer.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });

  for (let attempt = 0; attempt < MAX_IDLE_ATTEMPT_COUNT; attempt++) {
    const previousMutationCount = mutationCount;
    await session.server.ping();
    await waitForDuration(IDLE_DURATION_MS);
    await document.fonts.ready;
    await Promise.allSettled([...document.images].map((image) => image.decode()));
    if (mutationCount === previousMutationCount) break;
  }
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
