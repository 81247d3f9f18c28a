import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as FileSystem from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import { registerApp } from '@/app/registerApp';
import { addBackButtonListener } from '@/services/expo/backButton';
import { clock } from '@/services/expo/clock';
import { createFileExporter } from '@/services/expo/fileExporter';
import { filePicker } from '@/services/expo/filePicker';
import { haptics } from '@/services/expo/haptics';
import { HtmlPreview } from '@/services/expo/HtmlPreview';
import { createHtmlPrinter } from '@/services/expo/htmlPrinter';
import { setNativeAppearance } from '@/services/expo/nativeAppearance';
import { openDatabase } from '@/services/expo/openDatabase';
import { createScreenReader } from '@/services/expo/screenReader';
import { acquireWakeLock } from '@/services/expo/wakeLock';

registerApp({
  openDatabase,
  settingsStorage: AsyncStorage,
  filePicker,
  fileExporter: createFileExporter({
    fileSystem: FileSystem,
    sharing: Sharing,
    hasDirectoryPicker: Platform.OS === 'android',
    createId: randomUUID,
  }),
  printHtml: createHtmlPrinter(printToFileAsync, FileSystem),
  HtmlPreview,
  haptics,
  screenReader: createScreenReader(),
  addBackButtonListener,
  acquireWakeLock,
  setNativeAppearance,
  clock,
  createId: randomUUID,
});
