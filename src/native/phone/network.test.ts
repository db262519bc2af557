import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetworkMonitor } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js')
);

const wifi = { type: 'wifi', isConnected: true };

/** Returns the values that a subscriber receives while NetInfo reports `states`. */
function collectReports(states: object[]) {
  const reports: boolean[] = [];
  createNetworkMonitor().subscribe(isOnline => reports.push(isOnline));
  const [netInfoListener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  states.forEach(state => netInfoListener(state as NetInfoState));
  return reports;
}

test('reports a lost connection', () => {
  expect(collectReports([wifi, { type: 'none', isConnected: false }])).toEqual([true, false]);
});

test('reports a switch from Wi-Fi to cellular', () => {
  expect(collectReports([wifi, { type: 'cellular', isConnected: true }])).toEqual([true, true]);
});

test('ignores a change of signal strength', () => {
  expect(collectReports([wifi, { ...wifi, details: { strength: 20 } }])).toEqual([true]);
});

test('treats an unknown state as online', () => {
  expect(collectReports([{ type: 'unknown', isConnected: null }])).toEqual([true]);
});
