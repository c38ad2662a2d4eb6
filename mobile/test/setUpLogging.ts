// Many tests cause a failure on purpose. They assert on its outcome, not on the log.
jest.mock('../src/logging/logError');
