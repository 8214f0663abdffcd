import { App } from '../../../src/App';
import { openSession, parsePhoneRequest } from '../pageSession';
import { renderPage } from '../renderPage';
import { createPreviewServices } from './createPreviewServices';
import { applyFontScale } from './fontScale';
import { followFrameTheme } from './frameTheme';
import { playScenario } from './playScenario';
import { showNotice } from './systemPrompts';

async function offerRelaunch(): Promise<void> {
  await showNotice('The app is open in another tab', 'Continue to launch it here again.');
  location.reload();
}

await renderPage(async () => {
  const parameters = new URLSearchParams(location.search);
  applyFontScale(Number(parameters.get('fontScale') ?? 1));
  followFrameTheme();
  const session = await openSession(parsePhoneRequest(parameters));
  session.events.processEnd.subscribe(() => void offerRelaunch());
  void playScenario(session, await session.server.launchApp());
  return <App services={createPreviewServices(session)} />;
});
