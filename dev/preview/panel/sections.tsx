import { useState } from 'react';
import type { Session } from '../pageSession';
import type { PhoneState } from '../protocol';
import { Button, Section, Select } from './fields';

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;

interface SectionProps {
  state: PhoneState;
  controls: Session['controls'];
}

export function DrivesSection({ state, controls }: SectionProps) {
  const drives = state.volumes.filter(({ locationKind }) => locationKind === 'external');
  return (
    <Section title="Drives">
      {drives.map(({ name, backupDirectory, isPlugged }) => (
        <div key={name} className="row">
          <span className={isPlugged ? 'drive plugged' : 'drive'}>
            {name}
            <small title={backupDirectory}>
              <bdi>{backupDirectory}</bdi>
            </small>
          </span>
          <button
            aria-label={`${isPlugged ? 'Unplug' : 'Plug in'} ${name}`}
            onClick={() => void (isPlugged ? controls.unplugDrive(name) : controls.plugDrive(name))}
          >
            {isPlugged ? 'Unplug' : 'Plug in'}
          </button>
        </div>
      ))}
    </Section>
  );
}

export function PhotosSection({ state, controls }: SectionProps) {
  const [albumId, setAlbumId] = useState(state.albums[0]?.id ?? '');
  const [message, setMessage] = useState('The buttons act on the album’s newest photo.');
  return (
    <Section title="Photos">
      <Select
        label="Permission"
        value={state.permission}
        options={[
          ['undetermined', 'Not asked yet'],
          ['full', 'Full access'],
          ['limited', 'Limited access'],
          ['redacted', 'No location (Android)'],
          ['denied', 'Denied'],
        ]}
        onChange={controls.setPermission}
      />
      {state.albums.length > 0 && (
        <>
          <Select
            label="Album"
            value={albumId}
            options={state.albums.map(({ id, title }) => [id, title])}
            onChange={setAlbumId}
          />
          <Button
            label="Remove from album"
            onClick={() => controls.removeFromAlbum(albumId).then(setMessage)}
          />
          <Button
            label="Delete from phone"
            onClick={() => controls.deleteFromPhone(albumId).then(setMessage)}
          />
          <Button
            label="Corrupt on drive"
            onClick={() => controls.corruptDriveCopies(albumId).then(setMessage)}
          />
          <output>{message}</output>
        </>
      )}
    </Section>
  );
}

export function ClockSection({ state: { clockOffsetMs }, controls }: SectionProps) {
  const [openedAt] = useState(Date.now);
  const date = new Date(openedAt + clockOffsetMs).toLocaleDateString(undefined, { dateStyle: 'medium' });
  return (
    <Section title={`Clock · ${date}`}>
      <Button label="+2 hours" onClick={() => controls.setClockOffset(clockOffsetMs + 2 * HOUR_MS)} />
      <Button label="+1 day" onClick={() => controls.setClockOffset(clockOffsetMs + DAY_MS)} />
      <Button label="+8 days" onClick={() => controls.setClockOffset(clockOffsetMs + 8 * DAY_MS)} />
      <Button label="Real time" onClick={() => controls.setClockOffset(0)} />
    </Section>
  );
}

export function StoreSection({ state, controls }: SectionProps) {
  return (
    <Section title="Store">
      <Select
        label="Account"
        value={state.storeAccount}
        options={[
          ['none', 'No earlier purchase'],
          ['proElsewhere', 'Pro on another device'],
          ['legacy', 'Paid download (iOS)'],
        ]}
        onChange={controls.setStoreAccount}
      />
      <Select
        label="Connection"
        value={state.storeConnection}
        options={[
          ['online', 'Online'],
          ['unreachable', 'Unreachable'],
          ['unresponsive', 'No answer'],
        ]}
        onChange={controls.setStoreConnection}
      />
      <Button label="Activate Pro" onClick={controls.activatePurchase} />
      <Button label="Refund Pro" onClick={controls.revokePurchase} />
    </Section>
  );
}
