import AsyncStorage from '@react-native-async-storage/async-storage';

import { tabTurn } from '@src/platform/tabTurn';

import type { KeyValueStore } from './keyValueStore';
import { createLogbook } from './logbook';

export const deviceStore: KeyValueStore = AsyncStorage;

export const logbook = createLogbook({
    store: deviceStore,
    clock: () => Date.now(),
    turn: tabTurn,
});
