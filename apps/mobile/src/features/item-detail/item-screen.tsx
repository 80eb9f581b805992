import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { getItemHref } from "../../items/item-navigation";
import { KINDS } from "../../items/kinds";
import { DetailLoader, type DetailProps } from "../../items/states/detail-loader";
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

function DetailByKind(props: DetailProps): ReactNode {
  const { activity, getHref } = KINDS[props.item.kind];
  const Detail = DETAILS[activity];
  return getHref || !Detail ? <Redirect href={getItemHref(props.item)} /> : <Detail {...props} />;
}

/** Accepts the ID of any item; kinds with a screen of their own are redirected to it. */
export function ItemScreen({ itemId }: { itemId: string }): ReactNode {
  return <DetailLoader itemId={itemId} component={DetailByKind} />;
}
