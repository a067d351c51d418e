// Mocks the native side of the packages that the native adapters use. It must be the first import.

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));

process.env.EXPO_PUBLIC_API_URL = 'https://api.test';

const expoModulesCore = jest.requireMock('expo-modules-core');
const createModuleMock = expoModulesCore.requireNativeModule;

// jest-expo has no mocks of the Android-only modules.
const moduleMocks = new Map([
  ['ExpoNotificationChannelManager', { setNotificationChannelAsync: jest.fn() }],
  ['ExpoNotificationChannelGroupManager', {}],
]);

/** Returns the mock of an Expo native module. Its functions are `jest.fn`, and `emit` sends a native event. */
export function getNativeModule(moduleName: string) {
  if (!moduleMocks.has(moduleName)) {
    const moduleMock = createModuleMock(moduleName);
    // This generated stub shadows the method that the mock inherits from EventEmitter.
    delete moduleMock.addListener;
    // Expo uses a module as its own event emitter only when it has this property, as it does on a device.
    moduleMock.__expo_module_name__ = moduleName;
    moduleMocks.set(moduleName, moduleMock);
  }
  return moduleMocks.get(moduleName);
}

// jest-expo creates a new mock on each call, whereas a test needs the instance that the package received.
expoModulesCore.requireNativeModule = getNativeModule;

beforeEach(() => {
  jest.clearAllMocks();
});
