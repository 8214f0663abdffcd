import { useState, useSyncExternalStore } from 'react';
import type { Session } from '../pageSession';
import type { PhoneRequest } from '../protocol';
import { SCREEN_SIZES, type ScreenSizeName } from '../screenSizes';
import { Button, Section, Select } from './fields';
import { ClockSection, DrivesSection, PhotosSection, StoreSection } from './sections';
import { PhoneFrame, type FrameTheme } from './PhoneFrame';

interface PreviewProps {
  request: PhoneRequest;
  session: Session;
  scenarioNames: string[];
}

function getPhoneUrl({ platform, scenario }: PhoneRequest, sizeName: ScreenSizeName): string {
  const parameters = new URLSearchParams(
    scenario === null ? { platform } : { scenario: scenario.name, instance: scenario.instanceId },
  );
  parameters.set('fontScale', String(SCREEN_SIZES[sizeName].fontScale));
  return `phone.html?${parameters.toString()}`;
}

function openPage(parameters: Record<string, string>): void {
  location.search = new URLSearchParams(parameters).toString();
}

export function Preview({ request, session, scenarioNames }: PreviewProps) {
  const { controls, server } = session;
  const state = useSyncExternalStore(session.events.stateChange.subscribe, session.getState);
  const [sizeName, setSizeName] = useState<ScreenSizeName>('phone');
  const [theme, setTheme] = useState<FrameTheme>('system');
  const [launchCount, setLaunchCount] = useState(0);
  const [isResetting, setIsResetting] = useState(false);

  async function resetPhone(): Promise<void> {
    setIsResetting(true);
    await server.resetPhone();
    location.reload();
  }

  if (isResetting) return null;
  return (
    <>
      <PhoneFrame key={launchCount} url={getPhoneUrl(request, sizeName)} sizeName={sizeName} theme={theme} />
      <aside aria-label="Preview controls">
        <h1>Photo Backup USB preview</h1>
        <Section title="Device">
          <Select
            label="Scenario"
            value={request.scenario?.name ?? ''}
            options={[['', 'None (saved state)'], ...scenarioNames.map((name) => [name, name] as const)]}
            onChange={(scenario) => {
              openPage(scenario === '' ? {} : { scenario });
            }}
          />
          <Select
            label="Platform"
            value={state.platform}
            options={[
              ['ios', 'iOS'],
              ['android', 'Android'],
            ]}
            onChange={(platform) => {
              openPage({ platform });
            }}
          />
          <Select
            label="Screen"
            value={sizeName}
            options={[
              ['phone', 'Phone'],
              ['small', 'Small phone'],
              ['tablet', 'Tablet'],
              ['large-text', 'Phone, 200% text'],
            ]}
            onChange={setSizeName}
          />
          <Select
            label="Theme"
            value={theme}
            options={[
              ['system', 'System'],
              ['light', 'Light'],
              ['dark', 'Dark'],
            ]}
            onChange={setTheme}
          />
          <Button
            label="Relaunch"
            onClick={() => {
              setLaunchCount(launchCount + 1);
            }}
          />
          <Button label="Foreground" onClick={controls.returnToApp} />
          <Button label="Suspend" onClick={controls.expireBackgroundTask} />
          <Button label="Reset" onClick={resetPhone} />
        </Section>
        <DrivesSection state={state} controls={controls} />
        <PhotosSection state={state} controls={controls} />
        <ClockSection state={state} controls={controls} />
        <StoreSection state={state} controls={controls} />
      </aside>
    </>
  );
}
