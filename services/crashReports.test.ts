const mockFirebase = { getCrashlytics: jest.fn(() => 'crashlytics'), recordError: jest.fn() };
const mockLoad = jest.fn(() => mockFirebase);
jest.mock('@react-native-firebase/crashlytics', () => mockLoad());

function startedWith(constants) {
  jest.resetModules();
  jest.clearAllMocks();
  jest.doMock('expo-constants', () => ({
    __esModule: true,
    default: constants,
    ExecutionEnvironment: { StoreClient: 'storeClient' },
  }));
  const reports = jest.requireActual('./crashReports');
  reports.startCrashReports();
  return reports;
}

const WITH_FILES = { expoConfig: { extra: { crashReports: true } } };

test.each([
  ['without Firebase files', { expoConfig: {} }],
  ['in Expo Go', { ...WITH_FILES, executionEnvironment: 'storeClient' }],
])('%s, Firebase is never loaded', (_, constants) => {
  startedWith(constants).reportCrash(new Error('broken'));
  expect(mockLoad).not.toHaveBeenCalled();
});

test('a report has the kind of error and its stack, and nothing from its message', () => {
  startedWith(WITH_FILES).reportCrash(new RangeError('No pass for Eli Ruiz\n    at 12 Palm Lane'));
  const [, sent] = mockFirebase.recordError.mock.calls[0];
  expect(sent.message).toBe('RangeError');
  expect(sent.stack).toContain('crashReports.test');
  expect(sent.stack).not.toMatch(/Ruiz|Palm/);
});
