import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { getItemHref } from "../../items/item-navigation";
import { KINDS } from "../../items/kinds";
import { type DetailProps } from "../../items/states/detail-loader";
import { AudiobookDetail, BookDetail } from "./book-detail";
import { SeriesDetail } from "./series-detail";
import { VideoDetail } from "./video-detail";

const DETAILS = {
  video: VideoDetail,
  episodes: SeriesDetail,
  read: BookDetail,
  audiobook: AudiobookDetail,
  music: null,
  view: null,
};

/** Accepts any item; a kind with a screen of its own is redirected to it. */
export function ItemScreen(props: DetailProps): ReactNode {
  const { activity, getHref } = KINDS[props.item.kind];
  const Detail = DETAILS[activity];
  return getHref || !Detail ? <Redirect href={getItemHref(props.item)} /> : <Detail {...props} />;
}
