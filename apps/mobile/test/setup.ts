import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync } from '@testing-library/react-native';
import { transport } from '@/services/core/transport';
import { backend } from './backend';
import { installFakes } from './fakes';
import { forgetMemory } from './memory';

transport.defaults.adapter = (config) => backend.answer(config);

// React and the libraries report misuse on the console, so anything printed there fails the test.
const complaints: string[] = [];
console.error = console.warn = (...parts) => complaints.push(format(...parts));

beforeEach(async () => {
  await forgetMemory();
  await AsyncStorage.clear();
  require('expo-secure-store').items.clear();
  backend.reset();
  installFakes();
});

afterEach(async () => {
  await cleanupAsync();
  await forgetMemory();
  jest.useRealTimers();
  expect(complaints.splice(0)).toEqual([]);
});
