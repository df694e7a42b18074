// The library publishes no mock.

module.exports = {
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
};
