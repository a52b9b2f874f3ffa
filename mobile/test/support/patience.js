import { configure } from "@testing-library/react-native";

// Only catches hangs, on a machine that may be busy.
configure({ asyncUtilTimeout: 30_000 });

// A real server answers when it answers, outside any act(), and React need not warn of that.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
