import {
  createNumberingSchema,
  findRepeatedInvoiceNo,
} from "./invoiceNumbering";

test.each([
  ["A", 15],
  ["A", 6],
  ["A1", 5],
])("prefix %j from %i repeats A15", (prefix, nextInvoiceNo) => {
  expect(findRepeatedInvoiceNo(["A15"], prefix, nextInvoiceNo)).toBe("A15");
});

test.each([
  ["A", 16],
  ["A1", 6],
  ["B", 6],
  ["", 6],
])("prefix %j from %i never repeats A15", (prefix, nextInvoiceNo) => {
  expect(findRepeatedInvoiceNo(["A15"], prefix, nextInvoiceNo)).toBeUndefined();
});

test("a number with a leading zero is never reached", () => {
  expect(findRepeatedInvoiceNo(["A015"], "A", 6)).toBeUndefined();
});

test.each([
  ["INV*", "10", /only letters/],
  ["INVOICE-NUMBER-", "10", /12 characters/],
  ["INV-", "9", /Enter 10 or more/],
  ["INV-", "", /Enter the next number/],
  ["INV-", "10.5", /whole number/],
  ["INV-", "1000000000", /9 digits/],
])(
  "prefix %j with number %j is refused",
  (invoicePrefix, nextInvoiceNo, expectedMessage) => {
    const schema = createNumberingSchema(10, []);

    expect(() => schema.validateSync({ invoicePrefix, nextInvoiceNo })).toThrow(
      expectedMessage,
    );
  },
);
