import fs from 'node:fs';
import { screen } from '@testing-library/react-native';
import packageManifest from '../../../package.json';
import { formatNotices } from '../../../scripts/licenses/formatNotices';
import licenses from '../../../src/screens/settings/licenses.json';
import { press, renderApp } from '../../renderApp';

test('every runtime dependency has a notice', () => {
  expect(licenses.libraries.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(packageManifest.dependencies)),
  );
});

test('THIRD_PARTY_NOTICES.md holds the notices that the app shows', () => {
  expect(fs.readFileSync('THIRD_PARTY_NOTICES.md', 'utf8')).toBe(
    formatNotices(licenses),
  );
});

test('a row opens the full license text', async () => {
  await renderApp();
  await press('Settings');
  await press('Licenses');

  await press(/^Reddit Sans/);

  expect(screen.getByText('SIL OPEN FONT LICENSE')).toBeOnTheScreen();
});
