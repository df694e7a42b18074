// The library publishes no mock.

module.exports = { launchImageLibrary: jest.fn() };
