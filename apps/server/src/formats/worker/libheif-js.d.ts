/** The package declares only its WebAssembly exports, and not the classes that wrap them. */
declare module "libheif-js/wasm-bundle.js" {
  import type { heif_image, heif_image_handle, MainModule } from "libheif-js/libheif-wasm/libheif.js";

  interface HeifImage {
    handle: heif_image_handle;
    get_width(): number;
    get_height(): number;
    is_primary(): boolean;
    free(): void;
  }

  interface HeifDecoder {
    decoder: { delete(): void } | null;
    /** Empty if the file can't be parsed. */
    decode(bytes: Uint8Array): HeifImage[];
  }

  interface Channel {
    /** A view of the WebAssembly memory, which is valid until `heif_image_release`. */
    data: Uint8Array;
    stride: number;
    width: number;
    height: number;
    bits_per_pixel: number;
  }

  const libheif: Pick<MainModule, "heif_chroma" | "heif_colorspace" | "heif_image_release"> & {
    HeifDecoder: new () => HeifDecoder;
    heif_js_decode_image2(...parameters: Parameters<MainModule["heif_js_decode_image2"]>): {
      image?: heif_image;
      channels?: Channel[];
      message?: string;
    };
  };
  export default libheif;
}
