import { screen } from '@testing-library/react-native';
import { layOutLists, openTab, pressButton } from './renderApp';

export async function openAlbum(title: string): Promise<void> {
  await openTab('Albums');
  await screen.findByText('Year/Month folders');
  layOutLists();
  await pressButton(new RegExp(`^${title}`));
  await screen.findByText('Export path');
}

export async function openFlaggedCopies(): Promise<void> {
  await openTab('Settings');
  await pressButton(/^Flagged copies/);
  await screen.findByRole('button', { name: /^Keep (all .* copies|this copy)$/ });
  layOutLists();
}
