import { convertToDisplayUnit, convertToStoredUnit, DYNO_UNITS } from "./dyno";

const { power, torque } = DYNO_UNITS.hp;

test("horsepower is stored as kW", () => {
  expect(convertToStoredUnit("300", power)).toBe("223.71");
});

test("pound-feet are stored as Nm", () => {
  expect(convertToStoredUnit("300", torque)).toBe("406.745");
});

test.each(["0.1", "99.9", "273.5", "4023"])(
  "%s hp survives a round trip through kW",
  (value) => {
    expect(convertToDisplayUnit(convertToStoredUnit(value, power), power)).toBe(
      value,
    );
  },
);
