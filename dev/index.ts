import '@expo/metro-runtime';

import { registerApp } from '@/app/registerApp';
import { clock } from '@/services/expo/clock';
import { openDatabase } from '@/services/expo/openDatabase';
import { acquireWakeLock } from '@/services/expo/wakeLock';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import noop from 'lodash/noop';

import { browserFilePicker } from './browserFilePicker';
import { addEscapeKeyListener } from './escapeKey';
import { emulateNativeTouchBehaviour } from './nativeTouchBehaviour';

emulateNativeTouchBehaviour();

registerApp({
  openDatabase,
  settingsStorage: AsyncStorage,
  filePicker: browserFilePicker,
  haptics: { playTick: noop, playLongPress: noop },
  screenReader: { announceMessage: noop, focusView: noop },
  addBackButtonListener: addEscapeKeyListener,
  acquireWakeLock,
  clock,
  createId: randomUUID,
});
