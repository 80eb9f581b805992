import { addMonths, listWeeks } from "./calendar-dates";

test("the month after 31 January is February", () => {
  expect(addMonths("2027-01-31", 1)).toBe("2027-02-01");
});

test("a leap February has 29 days", () => {
  expect(listWeeks("2028-02-10").flat().filter(Boolean)).toHaveLength(29);
});

test("a month that starts on a Sunday has its first day in the last column", () => {
  expect(listWeeks("2027-08-15")[0]).toEqual([...Array(6).fill(null), "2027-08-01"]);
});
