import iconv from "iconv-lite";
import { expect, test } from "vitest";
import { createLegacyDecoder } from "./legacy-encodings";

function decodeAll(encoding: string, texts: string[], paths: string[] = []) {
  const byteStrings = texts.map((text) => iconv.encode(text, encoding).toString("latin1"));
  return byteStrings.map(createLegacyDecoder(byteStrings, paths));
}

test.each([
  ["gbk", ["清晨的歌", "林小雨", "回到海边"]],
  ["gbk", ["七里香", "周杰伦"]],
  ["big5", ["月亮代表我的心", "鄧麗君"]],
  ["big5", ["海闊天空"]],
  ["shift_jis", ["夜に駆ける", "ヒカル"]],
  ["shift_jis", ["東京事変"]],
  ["euc-kr", ["좋은 날", "봄바람"]],
  ["windows-1251", ["Группа крови", "КИНО", "Я"]],
  ["windows-1251", ["Звезда", "Алиса"]],
  ["koi8-r", ["Группа крови", "Кино"]],
  ["windows-1253", ["Συννεφιασμένη Κυριακή"]],
  ["windows-1255", ["ירושלים של זהב"]],
  ["windows-1256", ["ألف ليلة وليلة"]],
  ["windows-874", ["ลมหายใจ", "เพลงรัก"]],
  ["windows-1250", ["Małgośka", "Wsiąść do pociągu"]],
  ["utf-8", ["Début", "清晨的歌"]],
  ["windows-1252", ["Ágætis byrjun", "Þú ert jörðin"]],
  ["windows-1252", ["Là-bas, à l’été", "¿Qué pasó?", "Ángel"]],
  ["windows-1252", ["Hääyö", "Größe", "Alien³", "Nº 5"]],
  ["windows-1252", ["Ángel", "Ária", "Ålesund", "Ärger"]],
  ["windows-1252", ["ÉTÉ À PARIS", "CORAÇÃO"]],
])("%s: %j", (encoding, texts) => {
  expect(decodeAll(encoding, texts)).toEqual(texts);
});

test.each([
  ["windows-1250", ["Řeka", "Příběh"], "Žlutý pes/01 Řeka.mp3"],
  ["windows-1254", ["Şımarık"], "01 Şımarık.mp3"],
  ["gbk", ["海边"], "海边/01.mp3"],
])("a path settles %s", (encoding, texts, path) => {
  expect(decodeAll(encoding, texts, [path])).toEqual(texts);
});

test("a Western name beside Cyrillic ones keeps its accents", () => {
  const cyrillicText = iconv.encode("Группа крови", "windows-1251").toString("latin1");

  expect(createLegacyDecoder([cyrillicText, "Zoé"], [])("Zoé")).toBe("Zoé");
});

test("a Unicode text is left as it is", () => {
  expect(createLegacyDecoder(["Café 東京"], [])("Café 東京")).toBe("Café 東京");
});
