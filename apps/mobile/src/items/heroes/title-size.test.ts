import { chooseTitleVariant } from "./title-size";

test("a title in a wide script gets a smaller heading than a Latin one of its length", () => {
  expect(chooseTitleVariant("The Last Lampkeeper")).toBe("displayLarge");
  expect(chooseTitleVariant("劇場版 千と千尋の神隠し 特別編集版")).toBe("title");
});
