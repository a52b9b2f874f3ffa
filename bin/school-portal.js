#!/usr/bin/env -S node --max-semi-space-size=4
// Both settings hold memory down. Each pool thread keeps the 19 MB of its last passcode hash.
// This file is CommonJS because loading an ES module starts the pool before the size can be set.
process.env.UV_THREADPOOL_SIZE ??= "2";
import("../server/cli.js");
