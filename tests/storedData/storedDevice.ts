import AsyncStorage from '@react-native-async-storage/async-storage';

import { decodeDocuments } from './storedDocuments';
import { createIsolatedProject } from '../support/isolatedProject';
import { startHeadlessApp } from '../support/testDevice';

export async function restoreProject(firestoreFixture: object) {
  const project = createIsolatedProject('hannah');
  await project.writeDocuments(decodeDocuments(firestoreFixture));
  return project;
}

export async function startOfflineFromFixtures(firestoreFixture: object, deviceFixture: object) {
  const device = await startHeadlessApp((await restoreProject(firestoreFixture)).deviceOptions);
  await device.terminateApp();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(
    Object.entries(deviceFixture).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  device.goOffline();
  await device.restart();
  return device;
}
