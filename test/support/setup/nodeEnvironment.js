const { TestEnvironment } = require('jest-environment-node');

/** Cancels the timers that outlast a test file. The Auth SDK leaves one of 30 s after each failed request. */
module.exports = class NodeEnvironment extends TestEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    this.global.setTimeout = (...parameters) => {
      const timer = setTimeout(...parameters);
      this.timers.push(new WeakRef(timer));
      return timer;
    };
  }

  async teardown() {
    this.timers.forEach((timer) => clearTimeout(timer.deref()));
    await super.teardown();
  }
};
