import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { registerApp } from '@/app/registerApp';
import { addBackButtonListener } from '@/services/expo/backButton';
import { clock } from '@/services/expo/clock';
import { filePicker } from '@/services/expo/filePicker';
import { haptics } from '@/services/expo/haptics';
import { openDatabase } from '@/services/expo/openDatabase';
import { screenReader } from '@/services/expo/screenReader';
import { acquireWakeLock } from '@/services/expo/wakeLock';

registerApp({
  openDatabase,
  settingsStorage: AsyncStorage,
  filePicker,
  haptics,
  screenReader,
  addBackButtonListener,
  acquireWakeLock,
  clock,
  createId: randomUUID,
});
