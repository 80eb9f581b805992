import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { getItemHref } from "../../items/item-navigation";
import { DetailLoader, type DetailProps } from "../../items/states/detail-loader";
import { AudiobookDetail, BookDetail } from "./book-detail";
import { SeriesDetail } from "./series-detail";
import { VideoDetail } from "./video-detail";

function DetailByKind(props: DetailProps): ReactNode {
  switch (props.item.kind) {
    case "movie":
    case "episode":
      return <VideoDetail {...props} />;
    case "series":
      return <SeriesDetail {...props} />;
    case "ebook":
    case "comic":
      return <BookDetail {...props} />;
    case "audiobook":
      return <AudiobookDetail {...props} />;
    default:
      return <Redirect href={getItemHref(props.item)} />;
  }
}

/** Accepts the ID of any item; kinds with a screen of their own are redirected to it. */
export function ItemScreen({ itemId }: { itemId: string }): ReactNode {
  return <DetailLoader itemId={itemId} component={DetailByKind} />;
}
