import * as pages from "./pages";

const byName = { ...pages };

/** A phone has the whole app in one bundle, so there is nothing to load later. */
export const gradingPage = (name) => byName[name];
