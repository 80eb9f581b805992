import { createJpeg } from "../media-fixtures";

const JPEG = await createJpeg("teal", 8, 8);

export interface Layout {
  /** The file, or the audiobook's directory, that the number `name` has in `directory`. */
  getPath: (directory: string, name: number, extension: string) => string;
  extension: string;
  /** The files of a work that is a directory. */
  partNames?: string[];
  /** Content of a size that no other `contentId` has. */
  createContent: (contentId: number) => Buffer;
}

/** Enough for the mock of ffprobe. */
const createProbedContent = (contentId: number) => Buffer.alloc(100 + contentId, 1);

export const LAYOUTS = {
  movies: {
    getPath: (directory, name, extension) => `${directory}/Film ${name} (2001).${extension}`,
    extension: "mkv",
    createContent: createProbedContent,
  },
  series: {
    getPath: (directory, name, extension) => `${directory}/Season 1/S01E${name + 10}.${extension}`,
    extension: "mkv",
    createContent: createProbedContent,
  },
  music: {
    getPath: (directory, name, extension) => `${directory}/Album/${name + 10} Song.${extension}`,
    extension: "wav",
    createContent: createProbedContent,
  },
  audiobooks: {
    getPath: (directory, name) => `${directory}/Story ${name}x`,
    extension: "wav",
    partNames: ["01", "02"],
    createContent: createProbedContent,
  },
  images: {
    getPath: (directory, name, extension) => `${directory}/Photo ${name}.${extension}`,
    extension: "jpg",
    createContent: (contentId) => Buffer.concat([JPEG, Buffer.alloc(contentId)]),
  },
} satisfies Record<string, Layout>;
