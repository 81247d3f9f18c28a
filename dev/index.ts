import '@expo/metro-runtime';

import { registerApp } from '@/app/registerApp';
import { clock } from '@/services/expo/clock';
import { acquireWakeLock } from '@/services/expo/wakeLock';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import noop from 'lodash/noop';

import { browserFileExporter } from './browserFileExporter';
import { browserFilePicker } from './browserFilePicker';
import { printHtmlToImages } from './browserPrinter';
import { addEscapeKeyListener } from './escapeKey';
import { IframePreview } from './IframePreview';
import { emulateNativeTouchBehaviour } from './nativeTouchBehaviour';
import { openBrowserDatabase } from './openBrowserDatabase';

emulateNativeTouchBehaviour();

registerApp({
  openDatabase: openBrowserDatabase,
  settingsStorage: AsyncStorage,
  filePicker: browserFilePicker,
  fileExporter: browserFileExporter,
  printHtml: printHtmlToImages,
  HtmlPreview: IframePreview,
  haptics: { playTick: noop, playLongPress: noop },
  screenReader: { isEnabled: () => false, announceMessage: noop, focusView: noop },
  addBackButtonListener: addEscapeKeyListener,
  acquireWakeLock,
  setNativeAppearance: noop,
  clock,
  createId: randomUUID,
});
