import type { ArtworkSource } from "../../catalog/artwork-source";
import { resolveMetadata } from "../../catalog/precedence";
import { parseNfo } from "../../formats/nfo";
import { groupBy } from "../../utilities/group-by";
import { createNaturalSortKey } from "../../utilities/natural-order";
import { splitDiscNumber } from "../naming/names";
import { parseAlbumName, type AlbumName } from "../naming/tracks";
import { createNaturalKey, foldTitle } from "../natural-keys";
import { MINIMUM_SLICE_FILE_COUNT } from "../partial-units";
import { ARTWORK_EXTENSIONS, findCoverImage, findImage, findSidecar, listFiles } from "../sidecars";
import type { UnitReader } from "../unit-reader";
import type { ItemDraft, KindScanner, ScanUnit, Work } from "../works";
import { isInDiscSet, listReleaseKeyParts } from "./album-identity";
import {
  AUDIO_EXTENSIONS,
  findEmbeddedCover,
  isDiscDirectory,
  readAudioFiles,
  type AudioFile,
} from "./audio-files";
import { listCueSidecars, listSkippedBesideSheets, readCues } from "./cue-sheets";
import { expandCueTracks } from "./cue-tracks";

const VARIOUS_ARTISTS = "Various Artists";

function getAlbumTitle({ tags }: AudioFile, path: AlbumName): string {
  return splitDiscNumber(tags.albumTitle?.trim() ?? "").title || path.title || "Unknown Album";
}

/** The album artist tag; otherwise the artist of most tracks, without guests; otherwise a compilation. */
function chooseAlbumArtist(tracks: AudioFile[], path: AlbumName): string {
  const tagged = tracks.map(({ tags }) => tags.albumArtist?.trim()).find(Boolean);
  if (tagged) return tagged;
  if (tracks.some(({ tags }) => tags.isCompilation)) return VARIOUS_ARTISTS;
  const artists = tracks.flatMap(
    ({ tags }) => tags.artist?.replace(/\s[([]?(feat|ft|featuring)\b.*/is, "").trim() || [],
  );
  if (artists.length === 0) return path.artist ?? "Unknown Artist";
  const majority = [...groupBy(artists, foldTitle).values()].find(
    (group) => group.length > artists.length / 2,
  );
  return majority?.[0] ?? VARIOUS_ARTISTS;
}

/** Loose tracks without an album tag stay with their own artist. */
function createGroupKey(track: AudioFile, path: AlbumName): string {
  return track.tags.albumTitle
    ? foldTitle(getAlbumTitle(track, path))
    : `/${foldTitle(chooseAlbumArtist([track], path))}`;
}

/** Tracks of one album title form one album, unless their album artist tags disagree. */
function groupAlbums(tracks: AudioFile[], path: AlbumName): AudioFile[][] {
  return [...groupBy(tracks, (track) => createGroupKey(track, path)).values()].flatMap((group) => {
    const defaultArtist = chooseAlbumArtist(group, path);
    return [...groupBy(group, ({ tags }) => foldTitle(tags.albumArtist?.trim() || defaultArtist)).values()];
  });
}

async function describeArtist(unit: ScanUnit, reader: UnitReader, name: string): Promise<ItemDraft> {
  // The parent directory's sidecars describe this artist only when it bears the name.
  const isOwnDirectory = foldTitle(unit.segments.at(-2) ?? "") === foldTitle(name);
  const sidecars = isOwnDirectory ? unit.sidecars : {};
  return {
    kind: "artist",
    naturalKey: createNaturalKey("artist", [foldTitle(name)]),
    metadata: resolveMetadata({
      sidecar: await reader.readSidecar(sidecars.artistNfo, (text) => parseNfo(text, "artist")),
      embedded: { title: name },
    }),
    artwork: reader.createArtwork(sidecars.artistImage),
    backdrop: reader.createArtwork(sidecars.artistBackdrop),
  };
}

interface AlbumArtwork {
  albumArtwork: ArtworkSource | undefined;
  /** By the index of the track. A track without an entry shows the album's. */
  trackArtworks: (ArtworkSource | undefined)[];
}

/** Tracks without an album tag may only share a directory, so each keeps its own picture and takes no other's. */
async function findEmbeddedArtwork(
  tracks: AudioFile[],
  path: AlbumName,
  reader: UnitReader,
): Promise<AlbumArtwork> {
  if (tracks.some(({ tags, entry }) => tags.albumTitle || entry.excerpt))
    return { albumArtwork: await findEmbeddedCover(tracks, reader), trackArtworks: [] };
  const trackArtworks: AlbumArtwork["trackArtworks"] = [];
  for (const track of tracks) trackArtworks.push(await findEmbeddedCover([track], reader));
  // "Unknown Album" can have tracks in other roots too.
  const hasAlbumArtwork = path.title !== undefined && trackArtworks.every(Boolean);
  return { albumArtwork: hasAlbumArtwork ? trackArtworks[0] : undefined, trackArtworks };
}

function describeTrack(
  track: AudioFile,
  path: AlbumName,
  [album, artist]: [ItemDraft, ItemDraft],
  artwork: ArtworkSource | undefined,
): Work {
  const { title, artist: trackArtist, year, genres, trackNumber, albumTitle = "" } = track.tags;
  // A disc directory outranks the tag, as rippers often number every disc 1.
  const directoryDisc = track.fileName.includes("/") ? track.name.discNumber : path.discNumber;
  const discNumber = directoryDisc ?? track.tags.discNumber ?? splitDiscNumber(albumTitle).discNumber;
  const metadata = resolveMetadata({
    embedded: { title, artist: trackArtist, year, genres, trackNumber, discNumber },
    path: { ...track.name, artist: artist.metadata.title, year: path.year },
  });
  const position = `${metadata.discNumber ?? 1} ${metadata.trackNumber ?? "x"}`;
  const keyParts = [
    artist.naturalKey,
    foldTitle(getAlbumTitle(track, path)),
    position,
    foldTitle(metadata.title ?? ""),
  ];
  return {
    item: {
      kind: "track",
      format: "audio",
      naturalKey: createNaturalKey("track", keyParts),
      metadata,
      orderKey: createNaturalSortKey(`${position} ${track.fileName}`),
      durationMs: track.properties.durationMs,
      artwork,
    },
    ancestors: [album, artist],
    files: [{ entry: track.entry, ...track.properties, groupKey: createGroupKey(track, path) }],
    chapters: [],
  };
}

export const musicScanner: KindScanner = {
  extensions: new Set([...AUDIO_EXTENSIONS, ...ARTWORK_EXTENSIONS, "nfo", "cue"]),
  batchSize: 100,
  hasDivisibleUnits: true,
  classifyDirectory: (name, depth) => (isDiscDirectory(name, depth) ? "merge" : undefined),

  *planUnits(listing) {
    const files = listFiles(listing, AUDIO_EXTENSIONS).map(([, file]) => file);
    if (files.length === 0) return;
    const sidecars = {
      cover: findCoverImage(listing),
      albumNfo: findSidecar(listing, ["album.nfo"]),
      artistNfo: findSidecar(listing.parent, ["artist.nfo"]),
      artistImage: findImage(listing.parent, ["artist", "folder", "poster", "thumb"]),
      artistBackdrop: findImage(listing.parent, ["fanart", "backdrop", "background"]),
      ...listCueSidecars(listing),
    };
    yield {
      files,
      sidecars,
      skippedPaths: listSkippedBesideSheets(listing),
      siblingCount: isInDiscSet(listing) ? 2 : undefined,
    };
  },

  expandUnit: expandCueTracks,

  async describeUnit(unit, reader) {
    const path = parseAlbumName(unit.segments);
    // The sheets that `expandCueTracks` has left among the sidecars are unreadable, and this reports why.
    await readCues(unit, ({ sheet, error }) => reader.addWarning(error, sheet.path));
    const albums = groupAlbums(await readAudioFiles(unit, reader, "music"), path);
    // A partial unit of fewer files is one of its directory's many albums.
    const isOnlyAlbum =
      albums.length === 1 && (!unit.isPartial || unit.files.length >= MINIMUM_SLICE_FILE_COUNT);
    const cover = reader.createArtwork(unit.sidecars.cover);
    const sidecar = await reader.readSidecar(isOnlyAlbum ? unit.sidecars.albumNfo : undefined, (text) =>
      parseNfo(text, "album"),
    );
    const works: Work[] = [];
    for (const tracks of albums) {
      const artist = await describeArtist(unit, reader, chooseAlbumArtist(tracks, path));
      const title = tracks[0] ? getAlbumTitle(tracks[0], path) : "";
      const metadata = resolveMetadata({
        sidecar,
        embedded: {
          title,
          artist: artist.metadata.title,
          year: Math.max(...tracks.map(({ tags }) => tags.year ?? 0)) || undefined,
          genres: [...new Set(tracks.flatMap(({ tags }) => tags.genres ?? []))],
        },
        path: { year: path.year },
      });
      const { albumArtwork, trackArtworks } =
        isOnlyAlbum && cover
          ? { albumArtwork: cover, trackArtworks: [] }
          : await findEmbeddedArtwork(tracks, path, reader);
      const releaseKeyParts = listReleaseKeyParts(
        unit,
        tracks,
        metadata.year === path.year ? undefined : metadata.year,
      );
      const album: ItemDraft = {
        kind: "album",
        naturalKey: createNaturalKey("album", [
          artist.naturalKey,
          foldTitle(title),
          path.year,
          ...releaseKeyParts,
        ]),
        metadata,
        orderKey: createNaturalSortKey(`${metadata.year ?? "x"} ${title}`),
        artwork: albumArtwork ?? cover,
      };
      works.push(
        ...tracks.map((track, index) => describeTrack(track, path, [album, artist], trackArtworks[index])),
      );
    }
    return works;
  },
};
