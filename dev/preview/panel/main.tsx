import { openSession, parsePhoneRequest } from '../pageSession';
import { renderPage } from '../renderPage';
import { Preview } from './Preview';

await renderPage(async () => {
  const request = parsePhoneRequest(new URLSearchParams(location.search));
  const session = await openSession(request);
  const scenarioNames = await session.server.listScenarioNames();
  return <Preview request={request} session={session} scenarioNames={scenarioNames} />;
});
