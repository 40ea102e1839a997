// A warning or error on the console fails its test. A test that expects one mocks the method.
const { format } = require("node:util");

const messages = [];

beforeEach(() => {
  for (const method of ["error", "warn"]) {
    jest
      .spyOn(console, method)
      .mockImplementation((...values) => messages.push(format(...values)));
  }
});

afterEach(() => {
  const output = messages.splice(0).join("\n\n");
  if (output) throw new Error(`Unexpected console output:\n${output}`);
});
