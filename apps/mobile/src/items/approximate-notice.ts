import type { ItemDetail } from "@mantel/contract/items";
import { useToast } from "../ui/toast";

/** True for a linked pair whose chapters don't line up, so that only the whole book's fraction is mapped. */
export function isMappingApproximate({ alignment }: Pick<ItemDetail, "alignment">): boolean {
  return alignment?.spans.length === 0;
}

export function useApproximateNotice(item: Pick<ItemDetail, "alignment"> | undefined): () => void {
  const showToast = useToast();
  return () => {
    if (item && isMappingApproximate(item))
      showToast({ message: "The chapters don’t line up, so this place is approximate" });
  };
}
