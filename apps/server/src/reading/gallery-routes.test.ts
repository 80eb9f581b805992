import sharp from "sharp";
import { expect, test } from "vitest";
import { createJpeg } from "../../test/media-fixtures";
import { scanFiles } from "../../test/scanned-library";
import { startSuiteServer } from "../../test/suite-server";

const server = await startSuiteServer();
const library = await scanFiles(server, "images", {
  "Trip/10.jpg": await createJpeg("teal", 200, 400),
  "Trip/2.jpg": await createJpeg("teal", 100, 400),
  "Other/1.jpg": await createJpeg(),
});

async function getPhotoList(fileName) {
  const { parentId } = await library.getItemOfFile(fileName);
  return (await server.admin.get(`/api/items/${parentId}/photos`)).body;
}

const { urlTemplate, photos } = await getPhotoList("Trip/2.jpg");
const getPhoto = ({ artworkId }) => server.anonymous.get(urlTemplate.replace("{artworkId}", artworkId));

test("a gallery lists its photos in natural order, with their shapes", () => {
  expect(photos).toMatchObject([
    { title: "2", aspectRatio: 0.25 },
    { title: "10", aspectRatio: 0.5 },
  ]);
});

test("a gallery's signature opens its photos", async () => {
  const { body } = await getPhoto(photos[1]);

  expect((await sharp(body).metadata()).width).toBe(200);
});

test("a gallery's signature opens no other gallery's photo", async () => {
  const [otherPhoto] = (await getPhotoList("Other/1.jpg")).photos;

  expect((await getPhoto(otherPhoto)).status).toBe(404);
});
