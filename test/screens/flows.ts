import { fireEvent, screen } from '@testing-library/react-native';
import { layOutLists, openTab, pressButton } from './renderApp';

const ROW_LAYOUT = { x: 0, y: 0, width: 358, height: 72 };

/** A LegendList whose rows differ in height ignores touches until each row has reported its size. */
function layOutRows(): void {
  const rows = screen.root.findAll(
    ({ type, props }) => String(type) === 'View' && typeof props.onLayout === 'function',
  );
  for (const row of rows) fireEvent(row, 'layout', { nativeEvent: { layout: ROW_LAYOUT } });
}

export async function openAlbum(title: string): Promise<void> {
  await openTab('Albums');
  await screen.findByText('Year/Month folders');
  layOutLists();
  layOutRows();
  await pressButton(new RegExp(`^${title}`));
  await screen.findByRole('button', { name: 'Deep compare' });
  layOutLists();
}

export async function openFlaggedCopies(): Promise<void> {
  await openTab('Settings');
  await pressButton(/^Flagged copies/);
  await screen.findByRole('button', { name: /^Keep (all .* copies|this copy)$/ });
  layOutLists();
  layOutRows();
}
