const { cleanupAsync } = require("@testing-library/react-native/pure");

// The library's own hook first yields to the event loop, where a response or a list's timer would update the
// mounted app outside act(). This hook is registered earlier, so it runs first.
afterEach(cleanupAsync);
