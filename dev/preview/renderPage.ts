import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

/** Renders the result of `createContent`, or the message of its error, such as an unknown scenario name. */
export async function renderPage(createContent: () => Promise<ReactNode>): Promise<void> {
  const container = document.getElementById('root');
  if (container === null) throw new Error('The page has no element with id=root');
  try {
    createRoot(container).render(await createContent());
  } catch (error) {
    container.textContent = String(error);
    throw error;
  }
}
