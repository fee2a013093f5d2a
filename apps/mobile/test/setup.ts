import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup } from '@testing-library/react-native';
import { transport } from '@/services/core/transport';
import { backend } from './backend';
import { installFakes } from './fakes';
import { forgetMemory } from './memory';

transport.defaults.adapter = (config) => backend.answer(config);

beforeEach(async () => {
  await forgetMemory();
  await AsyncStorage.clear();
  require('expo-secure-store').items.clear();
  backend.reset();
  installFakes();
});

afterEach(async () => {
  cleanup();
  await forgetMemory();
  jest.useRealTimers();
});
