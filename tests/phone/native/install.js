// Stands in for the native half of each library, so that its JavaScript half runs as it does on a phone.
// The file system is Expo's own in-memory stand-in.
import { configure } from '@testing-library/react-native';
import { UIManager } from 'react-native';
import NativeFormData from 'react-native/Libraries/Network/FormData';

jest.mock('../../../node_modules/expo-sqlite/build/ExpoSQLite', () => require('./sqlite.js').sqlite);
jest.mock('../../../node_modules/expo-sqlite/build/SQLiteDevToolsClient');
jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => require('./fetch.js'));
jest.mock('expo-crypto/build/ExpoCrypto', () => require('node:crypto'));
jest.mock('expo-secure-store/build/ExpoSecureStore', () => require('./modules.js').secureStore);
jest.mock('expo-location/build/ExpoLocation', () => require('./modules.js').location);
jest.mock('expo-print/build/ExponentPrint', () => require('./modules.js').print);
jest.mock('expo-sharing/build/SharingNativeModule', () => require('./modules.js').sharing);
jest.mock('expo-image-picker/src/ExponentImagePicker', () => require('./images.js').imagePicker);
jest.mock(
  'expo-image-manipulator/src/NativeImageManipulatorModule',
  () => require('./images.js').manipulator,
);
jest.mock(
  '@react-native-community/netinfo/lib/commonjs/internal/nativeModule',
  () => require('./modules.js').netInfo,
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker',
  () => require('./modules.js').dialog,
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker',
  () => require('./modules.js').dialog,
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));
// The stack navigator's use of InteractionManager would warn in every file.
jest.mock('react-native/Libraries/Utilities/warnOnce');
require('react-native-gesture-handler/jestSetup');

UIManager.getViewManagerConfig = (name) => (name === 'RNSScreen' ? {} : undefined);
globalThis.FormData = jest.requireActual('expo/src/winter/FormData').installFormDataPatch(NativeFormData);

configure({ asyncUtilTimeout: 30_000 });

// The database, the server and the timers are real, so updates also arrive between the test's steps.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));
