// The library publishes no mock.

module.exports = {
  getCrashlytics: jest.fn(),
  log: jest.fn(),
  recordError: jest.fn(),
};
